import type { Question, QuestionText } from '../content/bank';
import { stripMarkup } from '../content/markup';
import type { Term } from '../content/term';
import type { Language } from '../language';
import { findMatchRanges, normalizeSearchText } from '../search';
import type { Memo } from '../study/memo';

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
  stemWordCount: number;
  /** The field that matched a word which the stem lacks; otherwise the memo, if there is one. */
  detailField?: SearchField;
};

type SearchDocument = {
  question: Question;
  memo: Memo | undefined;
  /** The stem is the first field. */
  fields: SearchField[];
  /** All fields in one string, so that one scan rejects a question. */
  normalizedText: string;
};

const EXCERPT_LEADING_LENGTH = 10;

/** Questions and memos are immutable, so a document is valid until its memo is replaced. */
const documentCache = new WeakMap<QuestionText, SearchDocument>();

/**
 * Returns the questions that contain all the normalized `words`, in any of their fields.
 * Those with the most words in the stem come first.
 */
export function searchQuestions(
  questions: readonly Question[],
  memos: ReadonlyMap<string, Memo>,
  words: readonly string[],
  language: Language,
): SearchResult[] {
  return questions
    .map((question) => getSearchDocument(question, memos.get(question.id), language))
    .filter(({ normalizedText }) => words.every((word) => normalizedText.includes(word)))
    .map((document) => createResult(document, words))
    .sort((first, second) => second.stemWordCount - first.stemWordCount);
}

export function getSearchDocument(
  question: Question,
  memo: Memo | undefined,
  language: Language,
): SearchDocument {
  const cachedDocument = documentCache.get(question[language]);
  if (cachedDocument && cachedDocument.memo === memo) return cachedDocument;

  const fields = createFields(question[language], question.terms, memo);
  // A word has no whitespace, so it cannot match across two fields.
  const normalizedText = fields.map((field) => field.normalizedText).join(' ');
  const document = { question, memo, fields, normalizedText };
  documentCache.set(question[language], document);
  return document;
}

/** Returns `text` on one line, starting shortly before its first match. */
export function createExcerpt(text: string, words: readonly string[], maxLength: number): string {
  const singleLineText = text.replace(/\s+/g, ' ');
  const matchStart = findMatchRanges(singleLineText, words)[0]?.start ?? 0;
  const leadingText = Array.from(singleLineText.slice(0, matchStart))
    .slice(-EXCERPT_LEADING_LENGTH)
    .join('');
  const start = matchStart - leadingText.length;
  const excerpt = Array.from(singleLineText.slice(start)).slice(0, maxLength).join('');
  const prefix = start > 0 ? '…' : '';
  const suffix = start + excerpt.length < singleLineText.length ? '…' : '';
  return prefix + excerpt + suffix;
}

function createResult(
  { question, fields }: SearchDocument,
  words: readonly string[],
): SearchResult {
  const wordFields = words.map((word) =>
    fields.find((field) => field.normalizedText.includes(word)),
  );
  return {
    question,
    words,
    stemWordCount: wordFields.filter((field) => field?.type === 'stem').length,
    detailField:
      wordFields.find((field) => field?.type !== 'stem') ??
      fields.find((field) => field.type === 'memo'),
  };
}

function createFields(
  { stem, choices, explanation }: QuestionText,
  terms: Term[],
  memo: Memo | undefined,
): SearchField[] {
  return [
    createField('stem', stripMarkup(stem)),
    ...terms.map((term) => createField('term', `${term.text} ${term.kana} ${term.romaji}`)),
    ...choices.map((choice) => createField('choice', choice)),
    createField('explanation', stripMarkup(explanation)),
    ...(memo ? [createField('memo', memo.text)] : []),
  ];
}

function createField(type: SearchField['type'], text: string): SearchField {
  return { type, text, normalizedText: normalizeSearchText(text) };
}
