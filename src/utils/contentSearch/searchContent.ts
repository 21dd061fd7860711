import type { SearchEntry } from './searchEntry';
import { getMemoSearchText, type SearchIndex } from './searchIndex';
import type { SearchQuery } from './searchQuery';
import { containsAnySpelling } from './spelling';
import { findChapter, type Bank } from '../content/bank';
import type { Term } from '../content/term';
import type { Memo } from '../study/memo';

export const SEARCH_FILTERS = ['all', 'missed', 'withMemo', 'bookmarked'] as const;

export type SearchFilter = (typeof SEARCH_FILTERS)[number];

export type SearchGroup = { type: SearchEntry['type']; entries: SearchEntry[] };

/** No group is empty. */
export type SearchMatches = { groups: SearchGroup[]; lockedMatchCount: number };

export type SearchScope = {
  unlockedBank: Bank;
  memos: ReadonlyMap<string, Memo>;
  /** When set, only these questions are searched. */
  questionIds?: ReadonlySet<string>;
};

type Match = { entry: SearchEntry; titleMatchCount: number };

const GROUP_TYPES: SearchEntry['type'][] = ['term', 'lesson', 'topic', 'question', 'memo'];

/** Returns the entries that match every keyword, the most relevant of each group first. */
export function searchContent(
  index: SearchIndex,
  query: SearchQuery,
  scope: SearchScope,
): SearchMatches {
  const namedTerms = query.flatMap((keyword) => keyword.namedTerms);
  const rankedEntries = findMatches(index, query, scope)
    .map((match) => ({ entry: match.entry, score: calculateScore(match, namedTerms) }))
    .sort((first, second) => second.score - first.score)
    .map(({ entry }) => entry);
  const entries = removeRepeatedLessons(rankedEntries);
  const unlockedEntries = entries.filter((entry) => isInBank(entry, scope.unlockedBank));
  const groups = GROUP_TYPES.map((type) => ({
    type,
    entries: unlockedEntries.filter((entry) => entry.type === type),
  }));
  return {
    groups: groups.filter((group) => group.entries.length > 0),
    lockedMatchCount: entries.length - unlockedEntries.length,
  };
}

function findMatches(index: SearchIndex, query: SearchQuery, scope: SearchScope): Match[] {
  const { unlockedBank, memos, questionIds } = scope;
  const matches: Match[] = [];
  index.entries.forEach((entry, entryIndex) => {
    const questionId = entry.type === 'question' ? entry.question.id : undefined;
    if (questionIds && !(questionId && questionIds.has(questionId))) return;
    const memo = questionId && isInBank(entry, unlockedBank) ? memos.get(questionId) : undefined;
    const match = matchEntry(entry, entryIndex, query, memo);
    if (match) matches.push(match);
  });
  return matches;
}

function matchEntry(
  entry: SearchEntry,
  entryIndex: number,
  query: SearchQuery,
  memo: Memo | undefined,
): Match | undefined {
  let titleMatchCount = 0;
  let hasMemoMatch = false;
  for (const { spellings, titleIndexes, bodyIndexes } of query) {
    const isInMemo = memo !== undefined && containsAnySpelling(getMemoSearchText(memo), spellings);
    hasMemoMatch ||= isInMemo;
    if (titleIndexes.has(entryIndex)) titleMatchCount += 1;
    else if (!isInMemo && !bodyIndexes.has(entryIndex)) return undefined;
  }
  if (!memo || entry.type !== 'question') return { entry, titleMatchCount };
  return { entry: { ...entry, type: hasMemoMatch ? 'memo' : 'question', memo }, titleMatchCount };
}

/** Scores are comparable within one group only. */
function calculateScore({ entry, titleMatchCount }: Match, namedTerms: readonly Term[]): number {
  if (entry.type === 'term') {
    const { term } = entry;
    if (namedTerms.includes(term)) return titleMatchCount + 2;
    const isCompound = namedTerms.some(({ text }) => term.text.includes(text));
    // Of the names that contain the query, a shorter one is closer to it.
    return (isCompound ? 1 : 0) + titleMatchCount / term.kana.length;
  }
  if (entry.type !== 'lesson') return titleMatchCount;
  const { section } = entry;
  if (!section) return titleMatchCount * 2;
  const teachesNamedTerm = namedTerms.some(({ sectionId }) => sectionId === section.id);
  return teachesNamedTerm ? titleMatchCount + 3 : titleMatchCount;
}

/** Keeps the first entry of each lesson. */
function removeRepeatedLessons(entries: readonly SearchEntry[]): SearchEntry[] {
  const lessonIds = new Set<string>();
  return entries.filter((entry) => {
    if (entry.type !== 'lesson') return true;
    const isRepeated = lessonIds.has(entry.lesson.id);
    lessonIds.add(entry.lesson.id);
    return !isRepeated;
  });
}

function isInBank(entry: SearchEntry, bank: Bank): boolean {
  switch (entry.type) {
    case 'term':
      return bank.termsById.has(entry.term.id);
    case 'lesson':
      return findChapter(bank, entry.lesson.topic.chapterId) !== undefined;
    case 'topic':
      return findChapter(bank, entry.topic.chapterId) !== undefined;
    case 'question':
    case 'memo':
      return bank.questionsById.has(entry.question.id);
  }
}
