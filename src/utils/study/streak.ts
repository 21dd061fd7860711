import {
  addLocalDays,
  countDaysBetween,
  MAX_TIME_ZONE_DIFFERENCE_DAYS,
  type LocalDay,
} from '../localDay';

export type Streak = { current: number; longest: number; lastStudyDay: LocalDay };

/** `streak` is the stored row, null before the first answer. The map's keys are the log's days. */
export type StreakHistory = {
  streak: Streak | null;
  answerCountsByDay: ReadonlyMap<LocalDay, number>;
};

/** `current` consecutive study days, ending on `lastStudyDay`. */
type Run = Pick<Streak, 'current' | 'lastStudyDay'>;

/** Returns the streak after an answer on `answerDay`. An earlier day changes nothing. */
export function calculateStreak(streak: Streak | null, answerDay: LocalDay): Streak {
  if (!streak) {
    return { current: 1, longest: 1, lastStudyDay: answerDay };
  }
  const elapsedDays = countDaysBetween(streak.lastStudyDay, answerDay);
  if (elapsedDays <= 0) {
    return streak;
  }
  const current = elapsedDays === 1 ? streak.current + 1 : 1;
  return { current, longest: Math.max(streak.longest, current), lastStudyDay: answerDay };
}

/** Raises the stored streak to what the log gives, which is more if days arrived out of order. */
export function reconcileStreak(history: StreakHistory, today: LocalDay): Streak | null {
  const { streak } = history;
  if (!streak) return null;
  const currentRun = findCurrentRun(history, today);
  const run = currentRun && currentRun.current >= streak.current ? currentRun : streak;
  return { ...run, longest: getLongestStreak(history) };
}

/** Returns 0 once the last study day is older than yesterday. */
export function getCurrentStreak(history: StreakHistory, today: LocalDay): number {
  return findCurrentRun(history, today)?.current ?? 0;
}

export function getLongestStreak({ streak, answerCountsByDay }: StreakHistory): number {
  const runs = listRuns([...answerCountsByDay.keys()]);
  return Math.max(streak?.longest ?? 0, ...runs.map((run) => run.current));
}

/** Counts the days after `today` that westward travel explains, and ignores later ones. */
function findCurrentRun(
  { streak, answerCountsByDay }: StreakHistory,
  today: LocalDay,
): Run | undefined {
  const yesterday = addLocalDays(today, -1);
  const latestDay = addLocalDays(today, MAX_TIME_ZONE_DIFFERENCE_DAYS);
  const loggedRuns = listRuns([...answerCountsByDay.keys()].filter((day) => day <= latestDay));
  return [...loggedRuns, ...(streak ? [streak] : [])]
    .filter(({ lastStudyDay }) => lastStudyDay >= yesterday && lastStudyDay <= latestDay)
    .sort((first, second) => second.current - first.current)[0];
}

function listRuns(studyDays: LocalDay[]): Run[] {
  const runs: Run[] = [];
  for (const studyDay of [...studyDays].sort()) {
    const lastRun = runs.at(-1);
    if (lastRun && countDaysBetween(lastRun.lastStudyDay, studyDay) === 1) {
      lastRun.current += 1;
      lastRun.lastStudyDay = studyDay;
    } else {
      runs.push({ current: 1, lastStudyDay: studyDay });
    }
  }
  return runs;
}
