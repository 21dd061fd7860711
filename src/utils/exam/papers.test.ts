import { listFirstSittings, listSubmittedPaperIds, listUnsatPaperIds } from './papers';
import { createExamResult, createPaperResult } from '../../../tests/support/examResults';

const RESULTS = [
  createPaperResult(3, 40),
  createExamResult({ type: 'full' }),
  createPaperResult(3, 90),
  createPaperResult(1, 60),
];

describe('listFirstSittings', () => {
  it('skips retakes and drawn exams, and keeps the order of submission', () => {
    expect(listFirstSittings(RESULTS)).toEqual([RESULTS[0], RESULTS[3]]);
  });
});

describe('listSubmittedPaperIds', () => {
  it('lists a retaken paper once', () => {
    expect(listSubmittedPaperIds(RESULTS)).toEqual([1, 3]);
  });
});

describe('listUnsatPaperIds', () => {
  it('lists the papers that have no result', () => {
    expect(listUnsatPaperIds(RESULTS)).toEqual([2]);
  });
});
