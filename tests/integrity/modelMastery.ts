// Part of the oracle of the model-based test: it imports nothing from src.

/** One answer to a question. `epochDay` counts local days from 1970-01-01. */
type DatedAnswer = { isCorrect: boolean; isSuperseded: boolean; epochDay: number };

/** Replays one question's answers in the order in which they were given. `answers` must not be empty. */
export function replayMastery(answers: DatedAnswer[], todayEpochDay: number, isDue: boolean) {
  const epochDays = answers.map(({ epochDay }) => epochDay);
  const lastDay = epochDays.at(-1)!;

  let missedDay: number | undefined;
  const correctDays = new Set<number>();
  for (const { isCorrect, epochDay } of answers) {
    if (!isCorrect) {
      missedDay = epochDay;
      correctDays.clear();
    } else if (missedDay !== undefined) {
      const isClockCorrected = missedDay - epochDay > 2;
      if (epochDay > missedDay || isClockCorrected) correctDays.add(epochDay);
    }
  }
  if (missedDay !== undefined && correctDays.size < 2) return { status: 'weak', cause: 'missed' };

  const firstLogged = answers.find(({ isSuperseded }) => !isSuperseded);
  const firstCandidates = answers.filter((answer) => answer === firstLogged || answer.isSuperseded);
  const storedFirstDay = Math.min(...firstCandidates.map(({ epochDay }) => epochDay));
  const firstDay = storedFirstDay <= lastDay ? storedFirstDay : Math.min(...epochDays);
  const studiedDayCount = 1 + lastDay - firstDay;
  if (!isDue && todayEpochDay - lastDay > 3 * studiedDayCount) {
    return { status: 'weak', cause: 'stale' };
  }
  return { status: 'known', cause: missedDay === undefined ? 'never missed' : 'cleared' };
}
