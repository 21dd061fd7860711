import { useEffect, useMemo } from 'react';

import { useTranslation } from '../../components/translation';
import { useFullBank, useStudySnapshot } from '../../state/hooks';
import { useScreenStore, useStores } from '../../state/storesContext';
import type { Question } from '../../utils/content/bank';
import {
  getSearchDocument,
  searchQuestions,
  type SearchFilter,
  type SearchResult,
} from '../../utils/contentSearch/questionSearch';
import { splitSearchWords } from '../../utils/search';
import type { Memo } from '../../utils/study/memo';

const INDEX_BATCH_SIZE = 15;
const NO_MEMOS: ReadonlyMap<string, Memo> = new Map();

type SearchOutcome = { hasQuery: boolean; results: SearchResult[]; lockedMatchCount: number };

/** An empty query lists nothing under "all", and every question of any other filter. */
export function useSearchResults(query: string, filter: SearchFilter): SearchOutcome {
  const { language } = useTranslation();
  const stores = useStores();
  const fullBank = useFullBank();
  const { bank, reviewStates } = useStudySnapshot();
  const memos = useScreenStore(stores.memos, (state) => state.memos);
  const bookmarks = useScreenStore(stores.bookmarks, (state) => state.bookmarks);
  const lockedQuestions = useMemo(
    () => fullBank.questions.filter(({ id }) => !bank.questionsById.has(id)),
    [fullBank, bank],
  );
  usePrebuiltIndex(bank.questions, memos);
  usePrebuiltIndex(lockedQuestions, NO_MEMOS);

  return useMemo(() => {
    const words = splitSearchWords(query);
    const hasQuery = words.length > 0;
    if (!hasQuery && filter === 'all') return { hasQuery, results: [], lockedMatchCount: 0 };

    const predicateByFilter: Record<SearchFilter, (question: Question) => boolean> = {
      all: () => true,
      missed: ({ id }) => (reviewStates.get(id)?.timesWrong ?? 0) > 0,
      withMemo: ({ id }) => memos.has(id),
      bookmarked: ({ id }) => bookmarks.has(id),
    };
    return {
      hasQuery,
      results: searchQuestions(
        bank.questions.filter(predicateByFilter[filter]),
        memos,
        words,
        language,
      ),
      // A locked chapter's progress, memos and bookmarks stay hidden.
      lockedMatchCount:
        filter === 'all' ? searchQuestions(lockedQuestions, NO_MEMOS, words, language).length : 0,
    };
  }, [query, filter, language, bank, lockedQuestions, reviewStates, memos, bookmarks]);
}

/** Normalizes the searchable text in short tasks, so that the first keystroke does not have to. */
function usePrebuiltIndex(questions: Question[], memos: ReadonlyMap<string, Memo>): void {
  const { language } = useTranslation();
  useEffect(() => {
    let timer = setTimeout(() => indexBatch(0));
    function indexBatch(startIndex: number): void {
      const endIndex = startIndex + INDEX_BATCH_SIZE;
      for (const question of questions.slice(startIndex, endIndex)) {
        getSearchDocument(question, memos.get(question.id), language);
      }
      if (endIndex < questions.length) timer = setTimeout(() => indexBatch(endIndex));
    }
    return () => clearTimeout(timer);
  }, [questions, memos, language]);
}
