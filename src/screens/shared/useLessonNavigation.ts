import { useMemo } from 'react';

import { getEntitlementFlags } from '../../state/selectors';
import { useStores } from '../../state/storesContext';
import { findLesson } from '../../utils/content/lesson';
import { isQuizOpen, useStackNavigation } from '../navigation/routes';

type OpenLesson = (lessonId: string, sectionId?: string) => void;

type LessonNavigation = { openLesson: OpenLesson; replaceWithLesson: OpenLesson };

/** The functions are stable. For a locked lesson, both open Unlock over the current screen. */
export function useLessonNavigation(): LessonNavigation {
  const stores = useStores();
  const navigation = useStackNavigation();

  return useMemo(() => {
    function showLesson(method: 'push' | 'replace', lessonId: string, sectionId?: string): void {
      const lesson = findLesson(stores.bank, lessonId);
      if (!lesson) return;
      if (getEntitlementFlags(stores).unlockAll || findLesson(stores.freeBank, lessonId)) {
        navigation[method]('Lesson', { lessonId, sectionId });
      } else if (isQuizOpen(navigation)) {
        // With a chapterId, Unlock would lead on to the chapter instead of back to the quiz.
        navigation.navigate('Unlock');
      } else {
        navigation.navigate('Unlock', { chapterId: lesson.topic.chapterId });
      }
    }

    return {
      openLesson: (lessonId, sectionId) => showLesson('push', lessonId, sectionId),
      replaceWithLesson: (lessonId, sectionId) => showLesson('replace', lessonId, sectionId),
    };
  }, [stores, navigation]);
}
