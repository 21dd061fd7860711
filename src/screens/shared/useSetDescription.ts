import { useTranslation } from '../../components/translation';
import { useUnlockedBank } from '../../state/hooks';
import { findChapter } from '../../utils/content/bank';
import { findLesson } from '../../utils/content/lesson';
import {
  findSetChapterId,
  getCurrentIndex,
  getQueue,
  type StudySet,
} from '../../utils/study/studySet';

type SetDescription = {
  name: string | undefined;
  chapterTitle: string | undefined;
  ratio: number;
  position: string;
};

export function useSetDescription(studySet: StudySet): SetDescription {
  const { t, language } = useTranslation();
  const bank = useUnlockedBank();
  const { source } = studySet;
  const chapterId = findSetChapterId(studySet);
  const chapter = chapterId === undefined ? undefined : findChapter(bank, chapterId);
  const queueLength = getQueue(studySet).length;

  function getSourceName(): string | undefined {
    switch (source.type) {
      case 'new':
        return t('studySet.newQuestions');
      case 'chapter':
        return t('chapter.allInOrder');
      case 'topic':
        return chapter?.topics.find(({ id }) => id === source.topicId)?.title[language];
      case 'lesson':
        return findLesson(bank, source.lessonId)?.title[language];
      case 'review':
        return t('home.reviewSet');
      case 'random':
        return t('random.title');
      case 'bookmarks':
        return t('bookmarks.title');
      case 'weak':
        return t('weakSpots.title');
    }
  }

  return {
    name: studySet.isRetry ? t('result.missed') : getSourceName(),
    chapterTitle: chapter?.title[language],
    ratio: studySet.answers.length / queueLength,
    position: `${getCurrentIndex(studySet) + 1}/${queueLength}`,
  };
}
