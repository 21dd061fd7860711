import { schedulePapers } from './paperSchedule';
import { createPlanInput, createSitting, type PlanOptions } from '../../../tests/support/planInput';
import { TODAY } from '../../../tests/support/testData';
import { countDaysBetween } from '../localDay';

/** The planned days as offsets from TODAY, by default for an owner who began long ago. */
function listPlannedOffsets(options: PlanOptions) {
  const papers = schedulePapers(createPlanInput({ knownCount: 1, ...options }));
  return papers.map(({ day }) => countDaysBetween(TODAY, day));
}

describe('schedulePapers', () => {
  it.each([
    [60, [43, 50, 57]],
    [17, [0, 7, 14]],
    [11, [0, 4, 8]],
    [4, [0, 1, 2]],
    [2, [0]],
    [1, []],
    [0, []],
    [-1, []],
  ])('with the exam in %i days plans the days %j', (examOffset, expectedOffsets) => {
    expect(listPlannedOffsets({ examOffset })).toEqual(expectedOffsets);
  });

  it('plans nothing without an exam date', () => {
    expect(listPlannedOffsets({})).toEqual([]);
  });

  it('plans nothing for a free user', () => {
    expect(listPlannedOffsets({ examOffset: 30, unlockAll: false })).toEqual([]);
  });

  it('leaves a beginner time to study before the first paper', () => {
    expect(listPlannedOffsets({ examOffset: 15, knownCount: 0 })).toEqual([4, 8, 12]);
  });

  it.each([1, 7, 13])('keeps the planned days after %i days', (dayOffset) => {
    expect(listPlannedOffsets({ examOffset: 30, dayOffset })).toEqual([13, 20, 27]);
  });

  it('keeps the later days when a paper is sat on its day', () => {
    const examResults = [createSitting(1, 13)];

    expect(listPlannedOffsets({ examOffset: 30, dayOffset: 13, examResults })).toEqual([20, 27]);
  });

  it('plans a missed paper for today, and keeps the last day', () => {
    expect(listPlannedOffsets({ examOffset: 30, dayOffset: 17 })).toEqual([17, 22, 27]);
  });

  it('plans no second paper on the day of a sitting', () => {
    const examResults = [createSitting(1, 0)];

    expect(listPlannedOffsets({ examOffset: 4, examResults })).toEqual([1, 2]);
  });

  it('plans only the unsat papers', () => {
    const input = createPlanInput({ examOffset: 30, examResults: [createSitting(2, -1)] });

    expect(schedulePapers(input).map(({ paperId }) => paperId)).toEqual([1, 3]);
  });
});
