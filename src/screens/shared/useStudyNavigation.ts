import { useMemo } from 'react';

import { openNewSet, openQuiz } from './openQuiz';
import { useShowSetConflict } from './SetConflictProvider';
import { canResume, findActiveSet } from '../../state/activeSet';
import { getStudySnapshot } from '../../state/selectors';
import { useStores } from '../../state/storesContext';
import { findNextChapterId, type StudySource } from '../../utils/study/studySource';
import { useStackNavigation } from '../navigation/routes';

type StudyNavigation = {
  /**
   * The only way to start a set. If that would discard progress, it resumes the set that the same
   * arguments started, or else asks. With `retryIds`, the set is a retry of those questions.
   */
  startQuiz: (source: StudySource, retryIds?: string[]) => Promise<void>;
  /** Starts the next new questions, or opens Random setup once every question has been seen. */
  startNextQuiz: () => Promise<void>;
};

/** The functions are stable, so memoized rows can take them. */
export function useStudyNavigation(): StudyNavigation {
  const stores = useStores();
  const navigation = useStackNavigation();
  const showConflict = useShowSetConflict();

  return useMemo(() => {
    async function startQuiz(source: StudySource, retryIds?: string[]): Promise<void> {
      const request = { source, retryIds };
      const activeSet = findActiveSet(stores);
      if (!activeSet) {
        await openNewSet(stores, navigation, request);
      } else if (canResume(activeSet, request)) {
        openQuiz(navigation);
      } else {
        showConflict({ ...activeSet, request });
      }
    }

    async function startNextQuiz(): Promise<void> {
      // Once a set has asked its chapter's last new question, findNextChapterId has moved on.
      const activeSet = findActiveSet(stores);
      const source = activeSet?.studySet.source;
      if (activeSet && source?.type === 'new' && canResume(activeSet, { source })) {
        return openQuiz(navigation);
      }
      const chapterId = findNextChapterId(getStudySnapshot(stores, stores.services.clock.getNow()));
      if (chapterId === undefined) {
        navigation.navigate('RandomSetup');
      } else {
        await startQuiz({ type: 'new', chapterId });
      }
    }

    return { startQuiz, startNextQuiz };
  }, [stores, navigation, showConflict]);
}
