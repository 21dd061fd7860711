import type { ReactElement } from 'react';

import { openQuiz } from './openQuiz';
import { UnlockLink } from './UnlockLink';
import { useSetDescription } from './useSetDescription';
import { ResumeCard } from '../../components/home/ResumeCard';
import { useTranslation } from '../../components/translation';
import { useIsSetLocked } from '../../state/locking';
import { useScreenStore, useStores } from '../../state/storesContext';
import { findSetChapterId, isSetFinished, type StudySet } from '../../utils/study/studySet';
import { useStackNavigation } from '../navigation/routes';

/** With `chapterId`, it offers only a set of that chapter. */
export function ResumeSetCard({ chapterId }: { chapterId?: number }): ReactElement | null {
  const { t } = useTranslation();
  const studySet = useScreenStore(useStores().studySet, (state) => state.studySet);
  const isLocked = useIsSetLocked();
  const isInChapter = chapterId !== undefined;
  if (!studySet || isSetFinished(studySet)) return null;
  if (isInChapter && findSetChapterId(studySet) !== chapterId) return null;
  if (isLocked) return <UnlockLink title={t('locked.set')} />;
  return <UnlockedSetCard studySet={studySet} isInChapter={isInChapter} />;
}

type UnlockedSetCardProps = { studySet: StudySet; isInChapter: boolean };

function UnlockedSetCard({ studySet, isInChapter }: UnlockedSetCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { name, chapterTitle, ratio, position } = useSetDescription(studySet);
  return (
    <ResumeCard
      icon="play"
      title={t('home.resume')}
      subtitle={isInChapter ? name : (chapterTitle ?? name)}
      ratio={ratio}
      detail={position}
      onPress={() => openQuiz(navigation)}
    />
  );
}
