import type { ReactElement } from 'react';

import { SittingCard } from '../../components/exam/SittingCard';
import { StatRow } from '../../components/primitives/StatRow';
import { ScoreSummary } from '../../components/result/ScoreSummary';
import { useTranslation } from '../../components/translation';
import { useScreenStore, useStores } from '../../state/storesContext';
import {
  calculateScore,
  countAnswersToPass,
  formatDuration,
  PASS_PERCENT,
  type ExamResult,
} from '../../utils/exam/mockExam';
import { isRetake } from '../../utils/exam/papers';

export function ExamSummary({ result }: { result: ExamResult }): ReactElement {
  const { t } = useTranslation();
  const results = useScreenStore(useStores().exam, (state) => state.results);
  const examScore = calculateScore(result.items);
  const { correctCount, totalCount, percent, isPassed } = examScore;
  return (
    <>
      <ScoreSummary
        correctCount={correctCount}
        totalCount={totalCount}
        isSuccess={isPassed}
        headline={isPassed ? t('exam.passed') : t('exam.notPassed')}
        caption={
          isPassed
            ? t('exam.passedCaption')
            : t('exam.shortfall', { count: countAnswersToPass(examScore) })
        }
      />
      <StatRow
        stats={[
          { label: t('stats.score'), value: `${percent}%` },
          { label: t('stats.passMark'), value: `${PASS_PERCENT}%` },
          { label: t('stats.timeTaken'), value: formatDuration(result.durationMs) },
        ]}
      />
      <SittingCard result={result} isRetake={isRetake(result, results)} />
    </>
  );
}
