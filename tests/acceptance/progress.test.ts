import { screen } from '@testing-library/react-native';

import type { ExamResult } from '../../src/utils/exam/mockExam';
import type { StudyData } from '../../src/utils/study/studyData';
import { createAnswers, replayAnswers } from '../support/answerHistory';
import { createLoggedAnswer } from '../support/backupData';
import { createExamResult } from '../support/examResults';
import { answerQuestion, getButton, pressButton } from '../support/interactions';
import { renderExam, submitExam } from '../support/mockExam';
import { renderApp } from '../support/renderApp';
import { listQuestionIds } from '../support/testContent';
import { createReviewState, TODAY, TOMORROW, YESTERDAY } from '../support/testData';
import { getTextContent } from '../support/textContent';

async function renderProgress(studyData: Partial<StudyData> = {}) {
  await renderApp({ studyData });
  await pressButton('Progress');
}

function createAnswerOnDay(localDay: string) {
  const answeredAt = new Date(`${localDay}T08:00`).toISOString();
  return createLoggedAnswer('c1-001', { localDay, answeredAt, chosenIndex: 0, correct: false });
}

function createResultOnDay(localDay: string, correctCount: number): ExamResult {
  const items = listQuestionIds(1, 20).map((questionId, itemIndex) => ({
    questionId,
    chosenIndex: 0,
    isCorrect: itemIndex < correctCount,
  }));
  const submittedAt = new Date(`${localDay}T08:00`).toISOString();
  return createExamResult({ submittedAt, items });
}

describe('the review forecast', () => {
  it('counts the unlocked reviews of seven days, with the overdue ones under today', async () => {
    await renderProgress({
      reviewStates: [
        createReviewState('c1-001', { dueDate: '2027-10-01' }),
        createReviewState('c1-002', { dueDate: TODAY }),
        createReviewState('c1-003', { dueDate: TOMORROW }),
        createReviewState('c1-004', { dueDate: '2027-10-16' }),
        createReviewState('c1-005', { dueDate: '2027-10-17' }),
        createReviewState('c2-001', { dueDate: TOMORROW }),
      ],
    });

    expect(screen.getByRole('img', { name: /^Today/ })).toHaveAccessibleName(
      'Today: 2 reviews. Tomorrow: 1 review. Oct 12: 0 reviews. Oct 13: 0 reviews. ' +
        'Oct 14: 0 reviews. Oct 15: 0 reviews. Oct 16: 1 review.',
    );
  });

  it('says when no review falls within seven days', async () => {
    await renderProgress({
      reviewStates: [createReviewState('c1-001', { dueDate: '2027-10-17' })],
    });

    expect(screen.getByText('No reviews in the next seven days.')).toBeOnTheScreen();
  });
});

describe('the study calendar', () => {
  it('counts each study day of the last 16 weeks once', async () => {
    const localDays = ['2027-01-05', '2027-08-01', YESTERDAY, YESTERDAY, TODAY];

    await renderProgress({ answerLog: localDays.map(createAnswerOnDay) });

    expect(screen.getByText('3 study days in the last 16 weeks')).toBeOnTheScreen();
  });

  it('shows the longest streak after the current one has lapsed', async () => {
    await renderProgress({ streak: { current: 2, longest: 9, lastStudyDay: '2027-09-01' } });

    expect(screen.getByText('Longest streak: 9')).toBeOnTheScreen();
  });

  it('gains today with the first answer', async () => {
    await renderProgress();
    await pressButton(/^Start a set/);

    await answerQuestion('correct');
    await pressButton('Close');

    expect(screen.getByText('1 study day in the last 16 weeks')).toBeOnTheScreen();
  });

  it('opens without a query on AnswerLog', async () => {
    const { database } = await renderApp({ studyData: { answerLog: [createAnswerOnDay(TODAY)] } });
    database.statements = [];

    await pressButton('Progress');

    expect(database.statements.filter((sql) => sql.includes('AnswerLog'))).toEqual([]);
  });
});

describe('mastery by chapter', () => {
  const studyData = replayAnswers(
    createAnswers(['c1-001', 'c1-002', 'c2-001'], 'correct', [0]),
    createAnswers(['c1-003'], 'wrong', [0]),
  );

  it('totals the unlocked chapters in its legend', async () => {
    await renderProgress(studyData);

    const labels = screen.getAllByText(/^\d+ (known|weak|new)$/).map(getTextContent);

    expect(labels).toEqual(['2 known', '1 weak', '47 new']);
  });

  it("counts a chapter's known questions, and hides a locked chapter's", async () => {
    await renderProgress(studyData);

    expect(getButton(/^Fermentation basics,/)).toHaveTextContent(/2\/50$/);
    expect(getButton('Fermented food guide, locked')).not.toHaveTextContent(/\d/);
  });
});

describe('the weakest topics', () => {
  it('give the share weak, and offer the lesson', async () => {
    await renderProgress(replayAnswers(createAnswers(['c1-011', 'c1-012'], 'wrong', [0])));
    expect(screen.getByText('2 of 10 are weak')).toBeOnTheScreen();

    await pressButton('Read the lesson: Lesson 1-2');

    expect(screen.getByText('Introduction 1-2')).toBeOnTheScreen();
  });

  it('lose a topic that was missed once and then drilled for 12 days', async () => {
    const dayOffsets = Array.from({ length: 12 }, (_, index) => index - 11);

    await renderProgress(
      replayAnswers(
        createAnswers(['c1-001'], 'wrong', [-12]),
        createAnswers(listQuestionIds(1, 10), 'correct', dayOffsets),
      ),
    );

    expect(screen.getByText(/^No weak topics right now/)).toBeOnTheScreen();
  });
});

describe('the mock exam scores', () => {
  it('are shown by date against the pass mark', async () => {
    await renderProgress({
      examResults: [createResultOnDay('2027-10-02', 13), createResultOnDay('2027-10-08', 14)],
    });

    expect(
      screen.getByLabelText('Oct 2, Short exam: 65%, not passed. Oct 8, Short exam: 70%, passed.'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Pass mark 70%')).toBeOnTheScreen();
  });

  it('end with the exam just submitted, however many came before', async () => {
    const examResults = Array.from({ length: 10 }, () => createResultOnDay(YESTERDAY, 10));
    await renderExam({ correctCount: 16, wrongCount: 4, studyData: { examResults } });

    await submitExam();
    await pressButton('Home');
    await pressButton('Progress');

    expect(screen.getByLabelText(/Oct 10, Short exam: 80%, passed\.$/)).toBeOnTheScreen();
  });

  it('lead to the first exam while there are none', async () => {
    await renderProgress();

    await pressButton(/Your scores will show here/);

    expect(screen.getByRole('heading', { name: 'Mock exam' })).toBeOnTheScreen();
  });
});
