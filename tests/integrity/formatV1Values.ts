// The contents of the version 1 fixtures. c1-999 is an id that the bank does not have.

const BLANK_RESULT_ITEM_IDS = [
  ['c3-016', 'c3-032', 'c4-019', 'c2-035', 'c3-004', 'c4-024', 'c2-021'],
  ['c1-008', 'c5-007', 'c5-027', 'c2-023', 'c6-047', 'c1-033', 'c2-047'],
  ['c4-025', 'c6-049', 'c6-024', 'c5-034', 'c3-045'],
].flat();

export const EXPECTED_STUDY_DATA = {
  examDate: '2027-11-28',
  streak: { current: 3, longest: 3, lastStudyDay: '2027-10-10' },
  reviewStates: [
    {
      questionId: 'c1-001',
      easiness: 2.5,
      repetitions: 2,
      intervalDays: 6,
      dueDate: '2027-10-16',
      lastAnsweredAt: '2027-10-09T23:01:00.000Z',
      timesCorrect: 2,
      timesWrong: 0,
      isFirstAttemptCorrect: true,
      firstAnsweredDay: '2027-10-09',
    },
    {
      questionId: 'c1-002',
      easiness: 1.42,
      repetitions: 0,
      intervalDays: 1,
      dueDate: '2027-10-11',
      lastAnsweredAt: '2027-10-09T23:00:00.000Z',
      timesCorrect: 0,
      timesWrong: 2,
      isFirstAttemptCorrect: false,
      firstAnsweredDay: '2027-10-09',
    },
    {
      questionId: 'c1-044',
      easiness: 2.5,
      repetitions: 1,
      intervalDays: 1,
      dueDate: '2027-10-10',
      lastAnsweredAt: '2027-10-09T12:01:35.000Z',
      timesCorrect: 1,
      timesWrong: 0,
      isFirstAttemptCorrect: true,
      firstAnsweredDay: '2027-10-09',
    },
    {
      questionId: 'c1-999',
      easiness: 2.5,
      repetitions: 1,
      intervalDays: 1,
      dueDate: '2027-10-09',
      lastAnsweredAt: '2027-10-07T23:00:00.000Z',
      timesCorrect: 1,
      timesWrong: 0,
      isFirstAttemptCorrect: true,
      firstAnsweredDay: '2027-10-08',
    },
  ],
  memos: [
    {
      questionId: 'c1-001',
      text: `麹（こうじ） is "koji" 🍶\nIt's a mold 👩‍🔬`,
      updatedAt: '2027-10-08T23:00:00.000Z',
    },
    { questionId: 'c1-999', text: 'Removed from the bank', updatedAt: '2027-10-07T23:00:00.000Z' },
  ],
  bookmarks: [
    { questionId: 'c1-001', createdAt: '2027-10-08T23:00:00.000Z' },
    { questionId: 'c1-999', createdAt: '2027-10-07T23:00:00.000Z' },
  ],
  examResults: [
    {
      type: 'short',
      submittedAt: '2027-10-09T12:01:35.000Z',
      durationMs: 95_000,
      paperId: null,
      flaggedQuestionIds: [],
      practicedCount: null,
      items: [
        { questionId: 'c1-044', chosenIndex: 0, isCorrect: true },
        ...BLANK_RESULT_ITEM_IDS.map((questionId) => ({
          questionId,
          chosenIndex: null,
          isCorrect: false,
        })),
      ],
    },
  ],
  viewedPaperQuestionIds: [],
  answerLog: [
    ['c1-999', 2, true, '2027-10-07T23:00:00.000Z', '2027-10-08', 'bookmarks'],
    ['c1-001', 2, true, '2027-10-08T23:00:00.000Z', '2027-10-09', 'chapter'],
    ['c1-002', 3, false, '2027-10-08T23:01:00.000Z', '2027-10-09', 'chapter'],
    ['c1-044', 0, true, '2027-10-09T12:01:35.000Z', '2027-10-09', 'exam'],
    ['c1-002', 1, false, '2027-10-09T23:00:00.000Z', '2027-10-10', 'review'],
    ['c1-001', 2, true, '2027-10-09T23:01:00.000Z', '2027-10-10', 'review'],
  ].map(([questionId, chosenIndex, correct, answeredAt, localDay, mode]) => ({
    questionId,
    chosenIndex,
    correct,
    answeredAt,
    localDay,
    mode,
  })),
};

const BLANK_EXAM_ITEM_CHOICE_ORDERS = {
  'c1-047': [1, 2, 0, 3],
  'c5-009': [3, 0, 1, 2],
  'c3-003': [3, 2, 0, 1],
  'c1-037': [3, 0, 1, 2],
  'c1-022': [1, 3, 0, 2],
  'c2-026': [1, 3, 2, 0],
  'c6-036': [3, 0, 2, 1],
  'c2-009': [2, 1, 0, 3],
  'c5-015': [0, 2, 1, 3],
  'c6-043': [0, 3, 1, 2],
  'c3-024': [2, 3, 0, 1],
  'c4-022': [2, 0, 3, 1],
  'c4-007': [2, 0, 1, 3],
  'c2-028': [2, 1, 3, 0],
  'c4-029': [2, 1, 3, 0],
  'c2-039': [2, 1, 3, 0],
  'c3-029': [2, 3, 1, 0],
  'c1-034': [3, 2, 1, 0],
};

export const EXPECTED_UNFINISHED_EXAM = {
  type: 'short',
  paperId: null,
  currentIndex: 2,
  previouslyViewedCount: 0,
  items: [
    { questionId: 'c6-031', choiceOrder: [1, 2, 0, 3], chosenIndex: 3, isFlagged: false },
    { questionId: 'c5-034', choiceOrder: [0, 2, 3, 1], chosenIndex: null, isFlagged: true },
    ...Object.entries(BLANK_EXAM_ITEM_CHOICE_ORDERS).map(([questionId, choiceOrder]) => ({
      questionId,
      choiceOrder,
      chosenIndex: null,
      isFlagged: false,
    })),
  ],
};
