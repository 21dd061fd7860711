import { getEntryTitle, listEntryFields, type SearchEntry, type SearchField } from './searchEntry';
import type { SearchQuery } from './searchQuery';
import { containsAnySpelling, type Spelling } from './spelling';
import type { ContentLanguage } from '../contentLanguage';
import { createSearchText, findMatchRanges } from '../search';

const MIN_LEADING_LENGTH = 10;
const TWO_LETTERS = /[a-z]{2}/i;

/** Returns the field that a result's row shows under its title. */
export function findDetailField(
  entry: SearchEntry,
  query: SearchQuery,
  language: ContentLanguage,
): SearchField | undefined {
  const memo = 'memo' in entry ? entry.memo : undefined;
  const memoField: SearchField | undefined = memo && { type: 'memo', text: memo.text };
  if (entry.type === 'memo') return memoField;

  const title = createSearchText(getEntryTitle(entry, language));
  const fields = listEntryFields(entry, language);
  const bodyKeyword = query.find(({ spellings }) => !containsAnySpelling(title, spellings));
  if (!bodyKeyword) return entry.type === 'question' ? memoField : fields[0];
  return fields.find(({ text }) =>
    containsAnySpelling(createSearchText(text), bodyKeyword.spellings),
  );
}

/** Returns about `maxLength` characters of `text` on one line, including its first match. */
export function createExcerpt(
  text: string,
  spellings: readonly Spelling[],
  maxLength: number,
): string {
  const line = text.replace(/\s+/g, ' ');
  const [match] = findMatchRanges(line, spellings);
  const start = match && match.end > maxLength ? findExcerptStart(line, match.start, maxLength) : 0;
  const length = Array.from(line.slice(start)).slice(0, maxLength).join('').length;
  const end = findWordEnd(line, start + length);
  return `${start > 0 ? '…' : ''}${line.slice(start, end).trim()}${end < line.length ? '…' : ''}`;
}

function findExcerptStart(line: string, matchStart: number, maxLength: number): number {
  const leadingLength = Math.max(MIN_LEADING_LENGTH, maxLength - (line.length - matchStart));
  const leadingText = Array.from(line.slice(0, matchStart)).slice(-leadingLength).join('');
  let start = matchStart - leadingText.length;
  while (isInsideWord(line, start)) start -= 1;
  return start;
}

function findWordEnd(line: string, index: number): number {
  let end = index;
  while (isInsideWord(line, end)) end += 1;
  return end;
}

function isInsideWord(line: string, index: number): boolean {
  return TWO_LETTERS.test(line.charAt(index - 1) + line.charAt(index));
}
