import { useMemo } from 'react';

import { startStudySet } from '../../state/actions/studySet';
import { getStudySnapshot } from '../../state/selectors';
import { useStores } from '../../state/storesContext';
import { findNextChapterId, type StudySource } from '../../utils/study/studySource';
import { useStackNavigation } from '../navigation/routes';

type StudyNavigation = {
  startQuiz: (source: StudySource) => Promise<void>;
  /** Starts the next new questions, or opens Random setup once every question has been seen. */
  startNextQuiz: () => Promise<void>;
  openQuestion: (questionId: string) => void;
};

/** The functions are stable, so memoized rows can take them. */
export function useStudyNavigation(): StudyNavigation {
  const stores = useStores();
  const navigation = useStackNavigation();

  return useMemo(() => {
    async function startQuiz(source: StudySource): Promise<void> {
      if ((await startStudySet(stores, source)) === 'changed') navigation.navigate('Quiz');
    }

    async function startNextQuiz(): Promise<void> {
      const chapterId = findNextChapterId(getStudySnapshot(stores, stores.services.clock.getNow()));
      if (chapterId === undefined) {
        navigation.navigate('RandomSetup');
      } else {
        await startQuiz({ type: 'new', chapterId });
      }
    }

    function openQuestion(questionId: string): void {
      navigation.navigate('Question', { questionId });
    }

    return { startQuiz, startNextQuiz, openQuestion };
  }, [stores, navigation]);
}
