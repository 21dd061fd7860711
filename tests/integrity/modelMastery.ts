// Part of the oracle of the model-based test: it imports nothing from src.

/** One answer to a question. `epochDay` counts local days from 1970-01-01. */
export type DatedAnswer = { isCorrect: boolean; isExam: boolean; epochDay: number };

/** Replays one question's answers in log order. `answers` must not be empty. */
export function replayMastery(answers: DatedAnswer[], todayEpochDay: number, isDue: boolean) {
  const lastAnswer = answers.at(-1)!;
  const epochDays = answers.map(({ epochDay }) => epochDay);
  const lastDay = lastAnswer.isExam ? Math.max(...epochDays) : lastAnswer.epochDay;

  let missedDay: number | undefined;
  const correctDays = new Set<number>();
  for (const { isCorrect, isExam, epochDay } of answers) {
    if (!isCorrect) {
      missedDay = epochDay;
      correctDays.clear();
    } else if (missedDay !== undefined) {
      const isClockCorrected = !isExam && missedDay - epochDay > 2;
      if (epochDay > missedDay || isClockCorrected) correctDays.add(epochDay);
    }
  }
  if (missedDay !== undefined && correctDays.size < 2) return { status: 'weak', cause: 'missed' };

  const firstDay = epochDays[0]! <= lastDay ? epochDays[0]! : Math.min(...epochDays);
  const studiedDayCount = 1 + lastDay - firstDay;
  if (!isDue && todayEpochDay - lastDay > 3 * studiedDayCount) {
    return { status: 'weak', cause: 'stale' };
  }
  return { status: 'known', cause: missedDay === undefined ? 'never missed' : 'cleared' };
}
