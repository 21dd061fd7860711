import type { ReactElement } from 'react';

import { ResultStats } from './ResultStats';
import { ChapterFinishedBanner } from '../../components/result/ChapterFinishedBanner';
import { ScoreSummary } from '../../components/result/ScoreSummary';
import { StreakMilestoneCard } from '../../components/result/StreakMilestoneCard';
import { useTranslation } from '../../components/translation';
import { useCurrentStreak, useFullBank } from '../../state/hooks';
import { getReviewableQuestions } from '../../utils/content/bank';
import { countMastery } from '../../utils/study/mastery';
import { findFinishedChapter, findStreakMilestone } from '../../utils/study/milestones';
import { areInTomorrowsReviewSet } from '../../utils/study/nextStep';
import { listUnfinishedChapters } from '../../utils/study/resultStep';
import { getMissedIds, type StudySet } from '../../utils/study/studySet';
import type { StudySnapshot } from '../../utils/study/studySource';

const GOOD_SCORE_RATIO = 0.6;

type ResultSummaryProps = { studySet: StudySet; snapshot: StudySnapshot };

/** The headline, which is a finished chapter or else the score, and the figures under it. */
export function ResultSummary({ studySet, snapshot }: ResultSummaryProps): ReactElement {
  const { t, language } = useTranslation();
  const fullBank = useFullBank();
  const streakMilestone = findStreakMilestone(studySet, useCurrentStreak());
  const finishedChapter = findFinishedChapter(studySet, snapshot.bank);
  const missedIds = getMissedIds(studySet);
  const totalCount = studySet.questionIds.length;
  const correctCount = totalCount - missedIds.length;
  const isPerfect = missedIds.length === 0;

  function getSummaryText(): { headline: string; caption: string } {
    if (isPerfect) {
      const caption = t(studySet.isRetry ? 'result.perfectRetryCaption' : 'result.perfectCaption');
      return { headline: t('result.perfect'), caption };
    }
    const areAllReviewedTomorrow = areInTomorrowsReviewSet(missedIds, snapshot);
    return {
      headline: correctCount / totalCount >= GOOD_SCORE_RATIO ? t('result.good') : t('result.low'),
      caption: t(areAllReviewedTomorrow ? 'result.missedReturn' : 'result.missedWeak', {
        count: missedIds.length,
      }),
    };
  }

  if (finishedChapter) {
    const areAllFinished = listUnfinishedChapters(snapshot, fullBank).length === 0;
    const questions = getReviewableQuestions(
      snapshot.bank,
      areAllFinished ? undefined : finishedChapter.id,
    );
    const counts = countMastery(questions, snapshot);
    return (
      <>
        <ChapterFinishedBanner
          chapterId={finishedChapter.id}
          headline={t(areAllFinished ? 'milestones.allChapters' : 'milestones.chapter')}
          caption={
            areAllFinished
              ? t('milestones.allChaptersCaption', counts)
              : finishedChapter.title[language]
          }
          counts={counts}
        />
        <ResultStats
          studySet={studySet}
          snapshot={snapshot}
          scoreText={`${correctCount}/${totalCount}`}
        />
      </>
    );
  }
  return (
    <>
      <ScoreSummary
        correctCount={correctCount}
        totalCount={totalCount}
        isSuccess={isPerfect}
        {...getSummaryText()}
      />
      {streakMilestone && <StreakMilestoneCard milestone={streakMilestone} />}
      <ResultStats studySet={studySet} snapshot={snapshot} />
    </>
  );
}
