import type { ReactElement } from 'react';

import { ChapterFinishedNotice } from '../../components/chapter/ChapterFinishedNotice';
import { ChapterRow } from '../../components/chapter/ChapterRow';
import { StreakIcon } from '../../components/home/StreakIcon';
import { RowCard } from '../../components/primitives/Card';
import { StatRow } from '../../components/primitives/StatRow';
import { useTranslation } from '../../components/translation';
import { useCurrentStreak } from '../../state/hooks';
import { findChapter, getReviewableQuestions, type Chapter } from '../../utils/content/bank';
import { addLocalDays } from '../../utils/localDay';
import { countMastery } from '../../utils/study/mastery';
import { countQuestions } from '../../utils/study/reviewState';
import type { StudySet } from '../../utils/study/studySet';
import type { StudySnapshot } from '../../utils/study/studySource';
import { useStackNavigation } from '../navigation/routes';

type ResultProgressProps = { studySet: StudySet; snapshot: StudySnapshot };

export function ResultProgress({
  studySet: { source, answers },
  snapshot,
}: ResultProgressProps): ReactElement {
  const { t } = useTranslation();
  const streak = useCurrentStreak();
  const { bank, reviewStates, today } = snapshot;
  const { seenCount, dueCount } = countQuestions(getReviewableQuestions(bank), reviewStates, today);
  const tomorrowCounts = countQuestions(
    getReviewableQuestions(bank),
    reviewStates,
    addLocalDays(today, 1),
  );
  const newlySeenCount = answers.filter(
    ({ questionId, isFirstAttempt }) =>
      isFirstAttempt && !bank.questionsById.get(questionId)?.paperId,
  ).length;
  const chapter = source.type === 'new' ? findChapter(bank, source.chapterId) : undefined;
  return (
    <>
      <StatRow
        stats={[
          { label: t('stats.streak'), value: `${streak}`, icon: <StreakIcon streak={streak} /> },
          {
            label: t('stats.seen'),
            value: newlySeenCount > 0 ? `+${newlySeenCount}` : `${seenCount}`,
          },
          dueCount > 0
            ? { label: t('stats.dueToday'), value: `${dueCount}` }
            : { label: t('stats.dueTomorrow'), value: `${tomorrowCounts.dueCount}` },
        ]}
      />
      {chapter && <ChapterProgress chapter={chapter} snapshot={snapshot} />}
    </>
  );
}

type ChapterProgressProps = { chapter: Chapter; snapshot: StudySnapshot };

function ChapterProgress({ chapter, snapshot }: ChapterProgressProps): ReactElement {
  const navigation = useStackNavigation();
  const questions = getReviewableQuestions(snapshot.bank, chapter.id);
  const counts = countMastery(questions, snapshot);
  return (
    <>
      {counts.seenCount === counts.totalCount && <ChapterFinishedNotice />}
      <RowCard>
        <ChapterRow
          chapter={chapter}
          counts={counts}
          onPress={() => navigation.popTo('Chapter', { chapterId: chapter.id })}
        />
      </RowCard>
    </>
  );
}
