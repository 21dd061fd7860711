import { useEffect, useMemo, useState } from 'react';

import { useContentLanguage } from '../../components/contentLanguage';
import { useFullBank, useUnlockedBank } from '../../state/hooks';
import { useScreenStore, useStores } from '../../state/storesContext';
import {
  searchContent,
  type SearchFilter,
  type SearchMatches,
} from '../../utils/contentSearch/searchContent';
import { prepareSearchIndex, type SearchIndex } from '../../utils/contentSearch/searchIndex';
import { createQuery, type SearchQuery } from '../../utils/contentSearch/searchQuery';

type SearchOutcome = SearchMatches & { query: SearchQuery };

const EMPTY_OUTCOME: SearchOutcome = { query: [], groups: [], lockedMatchCount: 0 };

/** Includes the ids of locked questions. Returns undefined for the filter "all". */
export function useFilteredQuestionIds(filter: SearchFilter): string[] | undefined {
  const stores = useStores();
  const reviewStates = useScreenStore(stores.progress, (state) => state.reviewStates);
  const memos = useScreenStore(stores.memos, (state) => state.memos);
  const bookmarks = useScreenStore(stores.bookmarks, (state) => state.bookmarks);
  return useMemo(() => {
    switch (filter) {
      case 'all':
        return undefined;
      case 'missed':
        return [...reviewStates.values()]
          .filter(({ timesWrong }) => timesWrong > 0)
          .map(({ questionId }) => questionId);
      case 'withMemo':
        return [...memos.keys()];
      case 'bookmarked':
        return [...bookmarks.keys()];
    }
  }, [filter, reviewStates, memos, bookmarks]);
}

/**
 * An empty `queryText` lists all of `questionIds`, and nothing without them. Returns undefined
 * while the results wait for the index.
 */
export function useSearchResults(
  queryText: string,
  questionIds: string[] | undefined,
): SearchOutcome | undefined {
  const index = useSearchIndex();
  const unlockedBank = useUnlockedBank();
  const memos = useScreenStore(useStores().memos, (state) => state.memos);
  const query = useMemo(() => index && createQuery(queryText, index), [queryText, index]);
  const hasKeywords = query ? query.length > 0 : queryText !== '';
  const isIdle = !questionIds && !hasKeywords;

  return useMemo(() => {
    if (isIdle) return EMPTY_OUTCOME;
    if (!index || !query) return undefined;
    const scope = { unlockedBank, memos, questionIds: questionIds && new Set(questionIds) };
    return { query, ...searchContent(index, query, scope) };
  }, [isIdle, index, query, unlockedBank, memos, questionIds]);
}

/** Builds the index in short tasks once Search opens, so that neither start-up nor a keystroke does. */
function useSearchIndex(): SearchIndex | undefined {
  const { contentLanguage: language } = useContentLanguage();
  const stores = useStores();
  const bank = useFullBank();
  const [index, setIndex] = useState<SearchIndex>();

  useEffect(() => {
    const batches = prepareSearchIndex(bank, language, [...stores.memos.getState().memos.values()]);
    let timer = setTimeout(runBatch);
    function runBatch(): void {
      const { done, value } = batches.next();
      if (done) setIndex(value);
      else timer = setTimeout(runBatch);
    }
    return () => clearTimeout(timer);
  }, [bank, language, stores]);

  return index?.bank === bank && index.language === language ? index : undefined;
}
