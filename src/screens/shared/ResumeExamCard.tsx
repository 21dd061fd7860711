import type { ReactElement } from 'react';

import { UnlockLink } from './UnlockLink';
import { ResumeCard } from '../../components/home/ResumeCard';
import { useTranslation } from '../../components/translation';
import { useRemainingExamMs } from '../../state/examHooks';
import { useIsExamLocked } from '../../state/locking';
import { useScreenStore, useStores } from '../../state/storesContext';
import { countBlankItems, formatDuration } from '../../utils/exam/mockExam';
import { useStackNavigation } from '../navigation/routes';

export function ResumeExamCard(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const exam = useScreenStore(useStores().exam, (state) => state.exam);
  const remainingMs = useRemainingExamMs();
  const isLocked = useIsExamLocked();
  if (!exam) return null;
  if (isLocked) return <UnlockLink title={t('locked.exam')} />;
  return (
    <ResumeCard
      icon="timer-outline"
      title={t('exam.resume')}
      ratio={1 - countBlankItems(exam) / exam.items.length}
      detail={t('exam.timeLeft', { time: formatDuration(remainingMs) })}
      onPress={() => navigation.navigate('Exam')}
    />
  );
}
