import type { Bank } from '../../src/utils/content/bank';
import { searchContent, type SearchScope } from '../../src/utils/contentSearch/searchContent';
import type { SearchEntry } from '../../src/utils/contentSearch/searchEntry';
import { prepareSearchIndex, type SearchIndex } from '../../src/utils/contentSearch/searchIndex';
import { createQuery } from '../../src/utils/contentSearch/searchQuery';
import type { Language } from '../../src/utils/language';

export function buildSearchIndex(bank: Bank, language: Language) {
  const batches = prepareSearchIndex(bank, language, []);
  let step = batches.next();
  while (!step.done) step = batches.next();
  return step.value;
}

/** Returns the entries of every group, in display order. By default nothing is locked. */
export function searchEntries(
  index: SearchIndex,
  queryText: string,
  scope: Partial<SearchScope> = {},
) {
  const fullScope = { unlockedBank: index.bank, memos: new Map(), ...scope };
  const { groups } = searchContent(index, createQuery(queryText, index), fullScope);
  return groups.flatMap(({ entries }) => entries);
}

export function getEntryId(entry: SearchEntry) {
  if (entry.type === 'term') return entry.term.id;
  if (entry.type === 'lesson') return entry.lesson.id;
  return entry.type === 'topic' ? entry.topic.id : entry.question.id;
}
