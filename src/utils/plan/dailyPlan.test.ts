import { calculateDailyPlan, type PlanStep } from './dailyPlan';
import { createPlanInput, createSitting, type PlanOptions } from '../../../tests/support/planInput';

function formatStep(step: PlanStep) {
  return step.type === 'paper' ? `paper ${step.paperId}` : `${step.questionCount} ${step.type}`;
}

/** Returns the plan with each step as text, such as "12 review" or "paper 1". */
function getPlan(options: PlanOptions) {
  const plan = calculateDailyPlan(createPlanInput(options));
  return {
    ...plan,
    steps: plan.steps.map(formatStep),
    deferredSteps: plan.deferredSteps.map(formatStep),
  };
}

describe('an ordinary day', () => {
  it('has due reviews, weak spots, then new questions', () => {
    expect(getPlan({ dueCount: 12, weakCount: 3 })).toMatchObject({
      steps: ['12 review', '3 weak', '10 new'],
      minuteCount: 10,
      deferredSteps: [],
    });
  });

  it('counts a question that is due and weak once', () => {
    expect(getPlan({ dueAndWeakCount: 5 }).steps).toEqual(['5 review', '10 new']);
  });

  it('ends although the questions missed today are still weak', () => {
    expect(getPlan({ missedTodayCount: 5, seenTodayCount: 10 }).steps).toEqual([]);
  });

  it('is planned as without a date once the exam has passed', () => {
    expect(getPlan({ examOffset: -1, dueCount: 3 })).toEqual(getPlan({ dueCount: 3 }));
  });
});

describe('the new questions', () => {
  it.each([
    [{ examOffset: 13 }, '30 new'],
    [{ examOffset: 13, seenTodayCount: 29 }, '1 new'],
    [{ examOffset: 13, dayOffset: 2 }, '38 new'],
    [{ examOffset: 13, unlockAll: false }, '10 new'],
    [{ examOffset: 7 }, '50 new'],
    [{ examOffset: 4 }, '75 new'],
    [{ knownCount: 297 }, '3 new'],
  ])('for %j are %s', (options, expectedStep) => {
    expect(getPlan(options).steps).toEqual([expectedStep]);
  });
});

describe('fullBankDailyCount', () => {
  it.each([
    [{ examOffset: 14, unlockAll: false, knownCount: 50 }, 23],
    [{ examOffset: 90, unlockAll: false, knownCount: 50 }, 3],
    [{ examOffset: 14, unlockAll: false, knownCount: 300 }, null],
    [{ examOffset: 14 }, null],
    [{ unlockAll: false }, null],
  ])('for %j is %j', (options, expectedCount) => {
    expect(getPlan(options).fullBankDailyCount).toBe(expectedCount);
  });
});

describe('a heavy day', () => {
  it('is whole at 45 minutes', () => {
    expect(getPlan({ dueCount: 102, isLapsed: true })).toMatchObject({
      minuteCount: 45,
      deferredSteps: [],
      catchUpCause: null,
    });
  });

  it('is cut to 40 minutes after a lapse', () => {
    expect(getPlan({ dueCount: 154, weakCount: 6, isLapsed: true })).toMatchObject({
      steps: ['100 review'],
      minuteCount: 40,
      deferredSteps: ['54 review', '6 weak', '10 new'],
      catchUpCause: 'lapse',
    });
  });

  it('is no lapse for a user who studied yesterday', () => {
    expect(getPlan({ dueCount: 154 }).catchUpCause).toBeNull();
  });

  it.each([
    [60, ['40 review']],
    [100, []],
  ])('after %i of 154 reviews has the steps %j', (reviewedTodayCount, expectedSteps) => {
    expect(getPlan({ dueCount: 154 - reviewedTodayCount, reviewedTodayCount })).toMatchObject({
      steps: expectedSteps,
      deferredSteps: ['54 review', '10 new'],
    });
  });

  it.each([
    [{ dueCount: 120 }, ['80 review', '10 new']],
    [{ dueCount: 40, reviewedTodayCount: 80 }, ['10 new']],
    [{ dueCount: 40, reviewedTodayCount: 80, seenTodayCount: 10 }, []],
  ])('before an exam keeps a share for new questions: %j gives %j', (options, expectedSteps) => {
    expect(getPlan({ examOffset: 23, ...options }).steps).toEqual(expectedSteps);
  });

  it.each([
    [3, []],
    [1, ['200 new']],
  ])(
    'is a late start with nothing answered %i days before the exam',
    (examOffset, deferredSteps) => {
      expect(getPlan({ examOffset })).toMatchObject({
        steps: ['100 new'],
        deferredSteps,
        catchUpCause: 'lateStart',
      });
    },
  );

  it('has no steps on exam day', () => {
    expect(getPlan({ examOffset: 0, dueCount: 154, isLapsed: true })).toMatchObject({
      steps: [],
      deferredSteps: [],
    });
  });
});

describe('a paper', () => {
  it('leads its planned day, with one set beside it', () => {
    expect(getPlan({ examOffset: 17, dueCount: 30, knownCount: 270 })).toMatchObject({
      steps: ['paper 1', '20 review'],
      minuteCount: 68,
      deferredSteps: ['10 review'],
    });
  });

  it('leaves the rest of the day as planned once it is sat', () => {
    const examResults = [createSitting(1, 0)];

    const plan = getPlan({ examOffset: 17, dueCount: 30, knownCount: 270, examResults });

    expect(plan).toMatchObject({ steps: ['20 review'], deferredSteps: ['10 review'] });
  });

  it('follows the questions when it is overdue', () => {
    const plan = getPlan({ examOffset: 16, dueCount: 20, knownCount: 280 });

    expect(plan.steps).toEqual(['20 review', 'paper 1']);
  });

  it('limits the questions of its day when it is overdue', () => {
    const plan = getPlan({ examOffset: 16, dueCount: 100, knownCount: 200 });

    expect(plan).toMatchObject({ minuteCount: 68, deferredSteps: ['80 review'] });
  });

  it('is left out of the first day after a lapse when it is overdue', () => {
    const plan = getPlan({ examOffset: 16, dueCount: 80, knownCount: 220, isLapsed: true });

    expect(plan).toMatchObject({
      steps: ['80 review'],
      deferredSteps: ['paper 1'],
      catchUpCause: 'lapse',
    });
  });

  it('is left out of a heavy day when it is overdue', () => {
    const plan = getPlan({ examOffset: 16, dueCount: 300 });

    expect(plan.deferredSteps).toEqual(['200 review', 'paper 1']);
  });
});
