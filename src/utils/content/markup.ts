import type { TextRange } from '../textRange';

/** A run of text in one style. `termId` is set when the run is a glossary link. */
type Span = { text: string; termId?: string };

/** Either a key phrase, or the text between two of them. */
export type Phrase = { isKey: boolean; spans: Span[] };

const KEY_PHRASE_DELIMITER = '**';
const TERM_LINK = /\[([^\]]+)\]\(([^)]+)\)/g;
const MARK_OR_CHARACTER = /\*\*|\[|\]\([^)]+\)|(.)/g;

/** Parses the content's two marks: `**key phrase**` and `[text](termId)`, which it can contain. */
export function parseMarkup(markup: string): Phrase[] {
  return markup
    .split(KEY_PHRASE_DELIMITER)
    .map((part, partIndex) => ({ isKey: partIndex % 2 === 1, spans: parseSpans(part) }))
    .filter(({ spans }) => spans.length > 0);
}

export function getPhraseText({ spans }: Phrase): string {
  return spans.map(({ text }) => text).join('');
}

export function stripMarkup(markup: string): string {
  return markup.replace(TERM_LINK, '$1').replaceAll(KEY_PHRASE_DELIMITER, '');
}

/** The ranges count the characters of `stripMarkup(markup)`. */
export function findKeyPhraseRanges(markup: string): TextRange[] {
  const ranges: TextRange[] = [];
  let start = 0;
  for (const phrase of parseMarkup(markup)) {
    const end = start + getPhraseText(phrase).length;
    if (phrase.isKey) ranges.push({ start, end });
    start = end;
  }
  return ranges;
}

/** Inserts a newline at each of `offsets`, which count the characters of `stripMarkup(markup)`. */
export function insertNewlines(markup: string, offsets: readonly number[]): string {
  let offset = 0;
  return markup.replace(MARK_OR_CHARACTER, (token, character: string | undefined) => {
    if (character === undefined) return token;
    offset += 1;
    return offsets.includes(offset) ? `${character}\n` : character;
  });
}

export function listLinkedTermIds(markup: string): string[] {
  return parseSpans(markup).flatMap(({ termId }) => termId ?? []);
}

function parseSpans(markup: string): Span[] {
  const spans: Span[] = [];
  let offset = 0;
  for (const match of markup.matchAll(TERM_LINK)) {
    const [link, text = '', termId] = match;
    spans.push({ text: markup.slice(offset, match.index) }, { text, termId });
    offset = match.index + link.length;
  }
  spans.push({ text: markup.slice(offset) });
  return spans.filter(({ text }) => text !== '');
}
