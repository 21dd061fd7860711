import { fireEvent, screen } from '@testing-library/react-native';

import {
  answerQuestion,
  answerQuestions,
  getButton,
  pressButton,
  queryButton,
} from '../support/interactions';
import { renderExam, resumeExam, submitExam } from '../support/mockExam';
import { renderApp, waitForIdle } from '../support/renderApp';
import { revokePurchase } from '../support/serviceInteractions';
import { createReviewStates, getQuestionCounter, renderNewSet } from '../support/studyLoop';
import { createBookmarks } from '../support/testData';

const CHAPTER_ROW = /^Fermentation basics,/;

async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) await pressButton(name);
}

/** Leaves "All in order" at 3/51, and ends on Chapter. */
async function renderPartlyAnsweredSet() {
  const device = await renderApp({
    studyData: { reviewStates: createReviewStates(1, 5), bookmarks: createBookmarks(['c1-009']) },
  });
  await pressButtons(CHAPTER_ROW, 'All in order');
  await answerQuestions(1, 'wrong');
  await answerQuestions(1, 'correct');
  await pressButton('Close');
  return device;
}

describe('with a partly answered set', () => {
  it('"All in order" resumes it with its repeats', async () => {
    await renderPartlyAnsweredSet();

    // The Resume card has the same text, but not as its label.
    fireEvent.press(screen.getByLabelText('All in order'));
    await waitForIdle();

    expect(getQuestionCounter()).toHaveTextContent('3/51');
  });

  it('Chapter offers "Resume"', async () => {
    await renderPartlyAnsweredSet();

    await pressButton('Resume');

    expect(getQuestionCounter()).toHaveTextContent('3/51');
  });

  it.each([
    [['Start new']],
    [['Go back', "Today's review"]],
    [['Go back', 'Random', 'Start 10 questions']],
    [['Go back', 'Bookmarks', 'Study bookmarks']],
  ])('%j asks first, and "Cancel" keeps it', async (names) => {
    const { database } = await renderPartlyAnsweredSet();
    const expectedRows = database.getRows('StudySet');

    await pressButtons(...names, 'Cancel');

    expect(database.getRows('StudySet')).toEqual(expectedRows);
  });

  it.each([
    ['Resume', '3/51'],
    ['Start the new set', '1/10'],
  ])('the dialog\'s "%s" opens Quiz at %s', async (name, expectedCounter) => {
    await renderPartlyAnsweredSet();

    await pressButtons('Go back', 'Random', 'Start 10 questions', name);

    expect(getQuestionCounter()).toHaveTextContent(expectedCounter);
  });

  it('an exam\'s "Retry missed" asks first', async () => {
    await renderExam({ correctCount: 18, wrongCount: 2 });
    await pressButtons('Close', 'Start new');
    await answerQuestions(1, 'correct');
    await pressButton('Close');
    await resumeExam();
    await submitExam();

    await pressButtons('Retry missed', 'Start the new set');

    expect(getQuestionCounter()).toHaveTextContent('1/2');
  });
});

describe('the button that started a set', () => {
  it('resumes a retry', async () => {
    await renderExam({ correctCount: 18, wrongCount: 2 });
    await submitExam();
    await pressButton('Retry missed');
    await answerQuestions(1, 'correct');

    await pressButtons('Close', 'Retry missed');

    expect(getQuestionCounter()).toHaveTextContent('2/2');
  });

  it("resumes the repeat of a chapter's last new question", async () => {
    const studyData = { reviewStates: createReviewStates(1, 49) };
    await renderNewSet({ ownedProductId: 'unlock_all', studyData });
    await answerQuestions(1, 'wrong');

    await pressButtons('Close', 'Start new');

    expect(getQuestionCounter()).toHaveTextContent('2/2');
  });
});

describe('a set with no answers', () => {
  it('is replaced without a question', async () => {
    await renderNewSet();

    await pressButtons('Close', CHAPTER_ROW, 'All in order');

    expect(getQuestionCounter()).toHaveTextContent('1/50');
  });
});

describe('a set of another chapter', () => {
  it('is not offered on Chapter', async () => {
    await renderNewSet({ ownedProductId: 'unlock_all' });

    await pressButtons('Close', /^Around the world,/);

    expect(queryButton('Resume')).toBeNull();
  });
});

describe('a set hidden by a relock', () => {
  it('is neither resumed nor replaced by the button that started it', async () => {
    const reviewStates = [...createReviewStates(1, 2), ...createReviewStates(2, 2)];
    const device = await renderApp({ ownedProductId: 'unlock_all', studyData: { reviewStates } });
    await pressButton("Today's review");
    await answerQuestion('correct');
    await revokePurchase(device, 'unlock_all');
    const expectedRows = device.database.getRows('StudySet');

    await pressButton("Today's review");

    expect(screen.getByText('It has questions from locked chapters.')).toBeOnTheScreen();
    expect(getButton('Start the new set')).toBeOnTheScreen();
    expect(device.database.getRows('StudySet')).toEqual(expectedRows);
  });
});
