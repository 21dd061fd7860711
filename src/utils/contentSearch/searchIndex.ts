import { createCorpus, TEXT_SEPARATOR, type Corpus } from './corpus';
import { getEntryTitle, listEntryFields, type SearchEntry } from './searchEntry';
import type { SearchText } from './spelling';
import { createLookupKey } from './termSpellings';
import { getReviewableQuestions, type Bank } from '../content/bank';
import type { Term } from '../content/term';
import type { ContentLanguage } from '../contentLanguage';
import { createSearchText } from '../search';
import type { Memo } from '../study/memo';

export type SearchIndex = {
  bank: Bank;
  language: ContentLanguage;
  /** Those of each type are in study order. */
  entries: SearchEntry[];
  /** Each corpus has one text for each of `entries`. */
  titles: Corpus;
  bodies: Corpus;
  termsByLookupKey: Map<string, Term[]>;
};

const ENTRY_BATCH_SIZE = 50;
const MEMO_BATCH_SIZE = 20;

const indexCache = new WeakMap<Bank, SearchIndex>();
/** An edit replaces the memo object, so an entry is never stale. */
const memoTextCache = new WeakMap<Memo, SearchText>();

/** Normalizes the content and `memos`. Yields after each batch, so that input is not blocked. */
export function* prepareSearchIndex(
  bank: Bank,
  language: ContentLanguage,
  memos: readonly Memo[],
): Generator<void, SearchIndex> {
  yield* processInBatches(memos, MEMO_BATCH_SIZE, getMemoSearchText);
  const cachedIndex = indexCache.get(bank);
  if (cachedIndex?.language === language) return cachedIndex;

  const index = yield* buildIndex(bank, language);
  indexCache.set(bank, index);
  return index;
}

export function getMemoSearchText(memo: Memo): SearchText {
  const searchText = memoTextCache.get(memo) ?? createSearchText(memo.text);
  memoTextCache.set(memo, searchText);
  return searchText;
}

function* buildIndex(bank: Bank, language: ContentLanguage): Generator<void, SearchIndex> {
  const entries = listEntries(bank);
  const titles: SearchText[] = [];
  const bodies: SearchText[] = [];
  const termsByLookupKey = new Map<string, Term[]>();
  yield* processInBatches(entries, ENTRY_BATCH_SIZE, (entry) => {
    const title = createSearchText(getEntryTitle(entry, language));
    const fieldTexts = listEntryFields(entry, language).map(({ text }) => text);
    titles.push(title);
    bodies.push(createSearchText(fieldTexts.join(TEXT_SEPARATOR)));
    if (entry.type !== 'term') return;
    for (const key of new Set(title.hiraganaText.split('\n').map(createLookupKey))) {
      termsByLookupKey.set(key, [...(termsByLookupKey.get(key) ?? []), entry.term]);
    }
  });
  return {
    bank,
    language,
    entries,
    titles: createCorpus(titles),
    bodies: createCorpus(bodies),
    termsByLookupKey,
  };
}

function* processInBatches<Item>(
  items: readonly Item[],
  batchSize: number,
  processItem: (item: Item) => void,
): Generator<void, void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += batchSize) {
    items.slice(startIndex, startIndex + batchSize).forEach(processItem);
    yield;
  }
}

function listEntries(bank: Bank): SearchEntry[] {
  const topics = bank.chapters.flatMap((chapter) => chapter.topics);
  return [
    ...bank.terms.map((term): SearchEntry => ({ type: 'term', term })),
    ...bank.lessons.flatMap((lesson): SearchEntry[] => [
      // The sections come first, so that one of them wins a tie with the introduction.
      ...lesson.sections.map((section): SearchEntry => ({ type: 'lesson', lesson, section })),
      { type: 'lesson', lesson },
    ]),
    ...topics.map((topic): SearchEntry => ({ type: 'topic', topic })),
    ...getReviewableQuestions(bank).map((question): SearchEntry => ({
      type: 'question',
      question,
    })),
  ];
}
