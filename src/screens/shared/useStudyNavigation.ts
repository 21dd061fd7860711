import { useMemo } from 'react';

import { openNewSet, openQuiz } from './openQuiz';
import { useShowSetConflict } from './SetConflictProvider';
import { canResume, findActiveSet } from '../../state/activeSet';
import { getStudySnapshot } from '../../state/selectors';
import { useStores } from '../../state/storesContext';
import type { QuestionStep } from '../../utils/plan/dailyPlan';
import type { SetRequest } from '../../utils/study/studySet';
import { findNextChapterId, type StudySource } from '../../utils/study/studySource';
import { useStackNavigation } from '../navigation/routes';

/**
 * The only ways to start a set. If that would discard progress, each resumes the set that the same
 * source started, or else asks.
 */
type StudyNavigation = {
  startSet: (request: SetRequest) => Promise<void>;
  /** With `retryIds`, the set is a retry of those questions. */
  startQuiz: (source: StudySource, retryIds?: string[]) => Promise<void>;
  /** Starts the next new questions, or opens Random setup once every question has been seen. */
  startNextQuiz: () => Promise<void>;
  /** Starts the next set of the daily plan's `step`, of at most its `questionCount`. */
  startPlanStep: (step: QuestionStep) => Promise<void>;
};

/** The functions are stable, so memoized rows can take them. */
export function useStudyNavigation(): StudyNavigation {
  const stores = useStores();
  const navigation = useStackNavigation();
  const showConflict = useShowSetConflict();

  return useMemo(() => {
    async function startSet(request: SetRequest): Promise<void> {
      const activeSet = findActiveSet(stores);
      if (!activeSet) {
        await openNewSet(stores, navigation, request);
      } else if (canResume(activeSet, request)) {
        openQuiz(navigation);
      } else {
        showConflict({ ...activeSet, request });
      }
    }

    async function startNewQuestions(maxQuestionCount?: number): Promise<void> {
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
        await startSet({ source: { type: 'new', chapterId }, maxQuestionCount });
      }
    }

    return {
      startSet,
      startQuiz: (source, retryIds) => startSet({ source, retryIds }),
      startNextQuiz: () => startNewQuestions(),
      startPlanStep: ({ type, questionCount }) =>
        type === 'new'
          ? startNewQuestions(questionCount)
          : startSet({ source: { type }, maxQuestionCount: questionCount }),
    };
  }, [stores, navigation, showConflict]);
}
