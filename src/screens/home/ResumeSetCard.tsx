import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';

import { ResumeCard } from '../../components/home/ResumeCard';
import { useTranslation } from '../../components/translation';
import { useUnlockedBank } from '../../state/hooks';
import { useIsSetLocked } from '../../state/locking';
import { useScreenStore, useStores } from '../../state/storesContext';
import { findChapter, type Bank } from '../../utils/content/bank';
import type { Language } from '../../utils/language';
import { getQueue, isSetFinished } from '../../utils/study/studySet';
import type { StudySource } from '../../utils/study/studySource';
import { useStackNavigation } from '../navigation/routes';
import { UnlockLink } from '../shared/UnlockLink';

export function ResumeSetCard(): ReactElement | null {
  const { t, language } = useTranslation();
  const navigation = useStackNavigation();
  const bank = useUnlockedBank();
  const studySet = useScreenStore(useStores().studySet, (state) => state.studySet);
  const isLocked = useIsSetLocked();
  if (!studySet || isSetFinished(studySet)) return null;
  if (isLocked) return <UnlockLink title={t('locked.set')} />;

  const queueLength = getQueue(studySet).length;
  return (
    <ResumeCard
      icon="play"
      title={t('home.resume')}
      subtitle={describeSource(studySet.source, bank, language, t)}
      ratio={studySet.answers.length / queueLength}
      detail={`${studySet.answers.length + 1}/${queueLength}`}
      onPress={() => navigation.navigate('Quiz')}
    />
  );
}

function describeSource(
  source: StudySource,
  bank: Bank,
  language: Language,
  t: TFunction,
): string | undefined {
  switch (source.type) {
    case 'new':
    case 'chapter':
    case 'topic':
      return findChapter(bank, source.chapterId)?.title[language];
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
