import { createLoggedAnswer } from './backupData';
import { TODAY } from './testData';
import { addLocalDays } from '../../src/utils/localDay';
import type { Answer } from '../../src/utils/study/answer';
import { calculateReviewState, type ReviewState } from '../../src/utils/study/reviewState';

/** One answer to each of `questionIds` at 08:00 on each of `dayOffsets`, counted from TODAY. */
export function createAnswers(
  questionIds: string[],
  outcome: 'correct' | 'wrong',
  dayOffsets: number[],
) {
  return dayOffsets.flatMap((dayOffset) => {
    const localDay = addLocalDays(TODAY, dayOffset);
    const answeredAt = new Date(`${localDay}T08:00`).toISOString();
    return questionIds.map((questionId) =>
      createLoggedAnswer(questionId, { correct: outcome === 'correct', localDay, answeredAt }),
    );
  });
}

/** The answer log and review states after `answerGroups` were given in order. */
export function replayAnswers(...answerGroups: Answer[][]) {
  const answerLog = answerGroups.flat();
  const states = new Map<string, ReviewState>();
  const gradedKeys = new Set<string>();
  for (const answer of answerLog) {
    const { questionId, localDay } = answer;
    const isGraded = !gradedKeys.has(questionId + localDay);
    states.set(questionId, calculateReviewState(states.get(questionId), answer, isGraded));
    gradedKeys.add(questionId + localDay);
  }
  return { answerLog, reviewStates: [...states.values()] };
}
