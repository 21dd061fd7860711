import type { ReactElement } from 'react';

import { StreakIcon } from '../../components/home/StreakIcon';
import { StatRow } from '../../components/primitives/StatRow';
import { useTranslation } from '../../components/translation';
import { useCurrentStreak, useFullBank } from '../../state/hooks';
import { getReviewableQuestions } from '../../utils/content/bank';
import { addLocalDays } from '../../utils/localDay';
import { findStreakMilestone } from '../../utils/study/milestones';
import { countQuestions } from '../../utils/study/reviewState';
import type { StudySet } from '../../utils/study/studySet';
import type { StudySnapshot } from '../../utils/study/studySource';

type ResultStatsProps = {
  studySet: StudySet;
  snapshot: StudySnapshot;
  /** Replaces the reached count, for a Result whose headline has no score. */
  scoreText?: string;
};

export function ResultStats({ studySet, snapshot, scoreText }: ResultStatsProps): ReactElement {
  const { t } = useTranslation();
  const streak = useCurrentStreak();
  const totalCount = useFullBank().questions.length;
  const milestone = findStreakMilestone(studySet, streak);
  const { bank, reviewStates, today } = snapshot;
  const questions = getReviewableQuestions(bank);
  const { seenCount, dueCount } = countQuestions(questions, reviewStates, today);
  const tomorrowCounts = countQuestions(questions, reviewStates, addLocalDays(today, 1));
  const newlySeenCount = studySet.answers.filter(
    ({ questionId, isFirstAttempt }) =>
      isFirstAttempt && !bank.questionsById.get(questionId)?.paperId,
  ).length;
  const seenFigure =
    newlySeenCount > 0
      ? { value: `+${newlySeenCount}` }
      : { value: `${seenCount}`, suffix: `/${totalCount}` };
  return (
    <StatRow
      stats={[
        scoreText
          ? { label: t('milestones.setScore'), value: scoreText }
          : { label: t('stats.seen'), ...seenFigure },
        {
          label: milestone ? t(`milestones.streakLabels.${milestone}`) : t('stats.streak'),
          value: `${streak}`,
          icon: <StreakIcon streak={streak} />,
        },
        dueCount > 0
          ? { label: t('stats.dueToday'), value: `${dueCount}` }
          : { label: t('stats.dueTomorrow'), value: `${tomorrowCounts.dueCount}` },
      ]}
    />
  );
}
