import { fireEvent, screen } from '@testing-library/react-native';

import {
  answerQuestion,
  answerQuestions,
  getButton,
  pressButton,
  pressRadio,
} from '../support/interactions';
import { renderApp, restartApp, waitForIdle } from '../support/renderApp';
import { getQuestionCounter } from '../support/studyLoop';
import { getTestBank } from '../support/testContent';

async function renderRandomSetup() {
  const device = await renderApp({ ownedProductId: 'unlock_all' });
  await pressButton('Random');
  return device;
}

function getChapterCheckbox(chapterId: number) {
  return screen.getByRole('checkbox', { name: getTestBank().chapters[chapterId - 1]!.title.en });
}

async function toggleChapters(chapterIds: number[]) {
  for (const chapterId of chapterIds) {
    fireEvent.press(getChapterCheckbox(chapterId));
    await waitForIdle();
  }
}

describe('Random setup', () => {
  it('selects 10 questions and every unlocked chapter by default', async () => {
    await renderRandomSetup();

    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent('10');
    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(6);
  });

  it.each([10, 20, 50])('starts a set of %d questions', async (setSize) => {
    await renderRandomSetup();

    await pressRadio(`${setSize}`);
    await pressButton(`Start ${setSize} questions`);

    expect(getQuestionCounter()).toHaveTextContent(`1/${setSize}`);
  });

  it('draws distinct questions, shuffled across the chosen chapters only', async () => {
    await renderRandomSetup();
    await toggleChapters([1, 3, 4, 6]);

    await pressButton('Start 10 questions');
    const askedIds = await answerQuestions(10, 'correct');

    expect(new Set(askedIds.map((id) => id.slice(0, 2)))).toEqual(new Set(['c2', 'c5']));
    expect(new Set(askedIds).size).toBe(10);
    expect(askedIds).not.toEqual([...askedIds].sort());
  });

  it('cannot start with no chapter chosen', async () => {
    await renderRandomSetup();

    await toggleChapters([1, 2, 3, 4, 5, 6]);

    expect(getButton('Choose a chapter')).toBeDisabled();
  });

  it('includes a chapter again on a second tap', async () => {
    await renderRandomSetup();
    await toggleChapters([1, 2]);

    await toggleChapters([2]);

    expect(getChapterCheckbox(2)).toBeChecked();
    expect(screen.getByText('250 questions to draw from')).toBeOnTheScreen();
  });

  it('keeps the chosen options after a restart', async () => {
    const device = await renderRandomSetup();
    await pressRadio('20');
    await toggleChapters([5]);

    await restartApp(device);
    await pressButton('Random');

    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent('20');
    expect(screen.getByRole('checkbox', { checked: false })).toHaveTextContent(/History/);
  });

  it('logs the mode "random"', async () => {
    const { database } = await renderRandomSetup();

    await pressButton('Start 10 questions');
    await answerQuestion('correct');

    expect(database.getRows('AnswerLog')).toMatchObject([{ mode: 'random' }]);
  });
});
