import * as fc from 'fast-check';

import { calculateSchedule, INITIAL_SCHEDULE, type ReviewSchedule } from './sm2';

/** Returns the schedule after each answer to a new question. */
function replayAnswers(outcomes: boolean[]): ReviewSchedule[] {
  const schedules: ReviewSchedule[] = [];
  for (const isCorrect of outcomes) {
    schedules.push(calculateSchedule(schedules.at(-1) ?? INITIAL_SCHEDULE, isCorrect));
  }
  return schedules;
}

describe('calculateSchedule', () => {
  it('gives a first correct answer one repetition, one day and easiness 2.5', () => {
    const schedule = calculateSchedule(INITIAL_SCHEDULE, true);

    expect(schedule).toEqual({ easiness: 2.5, repetitions: 1, intervalDays: 1 });
  });

  it('resets the repetitions and the interval and lowers easiness by 0.54 on a wrong answer', () => {
    const schedule = calculateSchedule({ easiness: 2.5, repetitions: 2, intervalDays: 6 }, false);

    expect(schedule).toEqual({ easiness: 1.96, repetitions: 0, intervalDays: 1 });
  });

  it.each([
    ['no miss', [true, true, true, true, true, true], [1, 6, 15, 38, 95, 238]],
    ['a first miss', [false, true, true, true, true, true], [1, 1, 6, 12, 24, 47]],
    ['two misses', [false, false, true, true, true, true], [1, 1, 1, 6, 9, 13]],
    ['three misses', [false, false, false, true, true, true, true], [1, 1, 1, 1, 6, 8, 10]],
    ['a miss at 15 days', [true, true, true, false, true, true, true], [1, 6, 15, 1, 1, 6, 12]],
  ])('follows the SM-2 intervals for a history with %s', (_name, outcomes, expectedIntervals) => {
    const schedules = replayAnswers(outcomes);

    expect(schedules.map((schedule) => schedule.intervalDays)).toEqual(expectedIntervals);
  });

  it('stops lowering easiness at 1.3', () => {
    const schedules = replayAnswers([false, false, false, false]);

    expect(schedules.map((schedule) => schedule.easiness)).toEqual([1.96, 1.42, 1.3, 1.3]);
  });

  it('caps the interval at 36,500 days', () => {
    const schedules = replayAnswers(new Array(13).fill(true));

    const lastIntervals = schedules.slice(-3).map((schedule) => schedule.intervalDays);
    expect(lastIntervals).toEqual([23_250, 36_500, 36_500]);
  });
});

describe('calculateSchedule after any answer history', () => {
  // Mostly correct answers, so that some histories reach the interval cap.
  const outcomeArbitrary = fc.integer({ min: 0, max: 9 }).map((digit) => digit > 0);
  const historyArbitrary = fc.array(outcomeArbitrary, { minLength: 1, maxLength: 40, size: 'max' });

  function assertProperty(check: (schedule: ReviewSchedule, outcomes: boolean[]) => void) {
    fc.assert(
      fc.property(historyArbitrary, (outcomes) => check(replayAnswers(outcomes).at(-1)!, outcomes)),
      { seed: 1, numRuns: 300 },
    );
  }

  it('has an easiness that depends only on the miss count, with no floating-point drift', () => {
    assertProperty(({ easiness }, outcomes) => {
      const missCount = outcomes.filter((isCorrect) => !isCorrect).length;

      expect(easiness).toBe([2.5, 1.96, 1.42][missCount] ?? 1.3);
    });
  });

  it('has an integer interval from 1 to 36,500', () => {
    assertProperty(({ intervalDays }) => {
      expect(Number.isInteger(intervalDays)).toBe(true);
      expect(intervalDays).toBeGreaterThanOrEqual(1);
      expect(intervalDays).toBeLessThanOrEqual(36_500);
    });
  });

  it('counts the correct answers since the last miss as repetitions', () => {
    assertProperty(({ repetitions }, outcomes) => {
      expect(repetitions).toBe(outcomes.slice(outcomes.lastIndexOf(false) + 1).length);
    });
  });

  it('never shortens the interval on a correct answer', () => {
    assertProperty((schedule) => {
      const nextSchedule = calculateSchedule(schedule, true);

      expect(nextSchedule.intervalDays).toBeGreaterThanOrEqual(schedule.intervalDays);
    });
  });
});
