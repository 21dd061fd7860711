import type { Question } from './bank';
import type { Memo } from './memo';
import { findMatchRanges, normalizeSearchText } from './search';

export const SEARCH_FILTERS = ['all', 'missed', 'withMemo', 'bookmarked'] as const;

export type SearchFilter = (typeof SEARCH_FILTERS)[number];

export type SearchField = {
  type: 'stem' | 'memo' | 'term' | 'choice' | 'explanation';
  text: string;
  normalizedText: string;
};

export type SearchResult = {
  question: Question;
  words: readonly string[];
  /** The field that matched a word which the stem lacks; otherwise the memo, if there is one. */
  detailField?: SearchField;
};

const EXCERPT_LEADING_LENGTH = 10;

/** Questions and memos are immutable, so each is normalized once. */
const questionFieldsCache = new WeakMap<Question, SearchField[]>();
const memoFieldCache = new WeakMap<Memo, SearchField>();

/**
 * Returns the questions that contain all the normalized `words`, in any of their fields.
 * Those with the most words in the stem come first.
 */
export function searchQuestions(
  questions: readonly Question[],
  memos: ReadonlyMap<string, Memo>,
  words: readonly string[],
): SearchResult[] {
  const results: (SearchResult & { stemWordCount: number })[] = [];
  for (const question of questions) {
    const fields = getSearchFields(question, memos.get(question.id));
    const wordFields = words.map((word) =>
      fields.find((field) => field.normalizedText.includes(word)),
    );
    if (wordFields.every((field) => field !== undefined)) {
      results.push({
        question,
        words,
        detailField:
          wordFields.find(({ type }) => type !== 'stem') ??
          fields.find(({ type }) => type === 'memo'),
        stemWordCount: wordFields.filter((field) => field.type === 'stem').length,
      });
    }
  }
  return results.sort((first, second) => second.stemWordCount - first.stemWordCount);
}

/** The stem is the first field. */
export function getSearchFields(question: Question, memo: Memo | undefined): SearchField[] {
  const questionFields = questionFieldsCache.get(question) ?? createQuestionFields(question);
  questionFieldsCache.set(question, questionFields);
  if (!memo) return questionFields;

  const memoField = memoFieldCache.get(memo) ?? createField('memo', memo.text);
  memoFieldCache.set(memo, memoField);
  return [...questionFields, memoField];
}

/** Returns `text` on one line, starting shortly before its first match. */
export function createExcerpt(text: string, words: readonly string[], maxLength: number): string {
  const singleLineText = text.replace(/\s+/g, ' ');
  const matchStart = findMatchRanges(singleLineText, words)[0]?.start ?? 0;
  const precedingLength = Array.from(singleLineText.slice(0, matchStart)).length;
  const start = Math.max(0, precedingLength - EXCERPT_LEADING_LENGTH);
  const codePoints = Array.from(singleLineText);
  const prefix = start > 0 ? '…' : '';
  const suffix = start + maxLength < codePoints.length ? '…' : '';
  return prefix + codePoints.slice(start, start + maxLength).join('') + suffix;
}

function createQuestionFields({ stem, terms, choices, explanation }: Question): SearchField[] {
  return [
    createField('stem', stem),
    ...terms.map((term) => createField('term', `${term.text} ${term.kana} ${term.romaji}`)),
    ...choices.map((choice) => createField('choice', choice)),
    createField('explanation', explanation),
  ];
}

function createField(type: SearchField['type'], text: string): SearchField {
  return { type, text, normalizedText: normalizeSearchText(text) };
}
