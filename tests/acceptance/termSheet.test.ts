import { CardStyleInterpolators } from '@react-navigation/stack';
import { fireEvent, screen } from '@testing-library/react-native';

import { createFixedContent } from '../support/fixedContent';
import {
  answerQuestion,
  getButton,
  getDisplayedQuestion,
  pressButton,
} from '../support/interactions';
import {
  createLessonOverrides,
  createLocalizedText,
  pressLink,
  renderLesson,
} from '../support/lessons';
import { getHeading, renderQuestionView, renderReviewSet } from '../support/studyLoop';
import { setTestContent } from '../support/testContent';
import { createReviewState } from '../support/testData';
import type { DeviceOptions } from '../support/testDevice';

// The free question c1-003 uses miso, whose lesson is locked.
setTestContent(
  createFixedContent({
    ...createLessonOverrides([
      { type: 'paragraph', text: createLocalizedText('Add [rice koji](koji).') },
    ]),
    'c1-003': { termIds: ['miso'] },
    'c1-004': { termIds: ['miso'] },
    'c2-001': { termIds: ['miso'] },
  }),
);

async function renderMisoSheet(options: DeviceOptions = {}) {
  await renderQuestionView('c1-004', options);
  await pressButton('味噌 miso');
}

describe('a term sheet', () => {
  it('opens from a link in a lesson, and closes to the lesson', async () => {
    await renderLesson();

    await pressLink('rice koji');
    expect(screen.getByText('こうじ · kōji')).toBeOnTheScreen();
    expect(screen.getByText('Koji. Grain grown with mold.')).toBeOnTheScreen();
    expect(screen.getByText('糀')).toBeOnTheScreen();
    await pressButton('Close');

    expect(getHeading('Lesson 1-1')).toBeOnTheScreen();
  });

  it("shows a food's origin, ingredients and microbes, and no empty row", async () => {
    await renderMisoSheet();

    expect(screen.getByText('Japan')).toBeOnTheScreen();
    expect(screen.getByText('Soybeans, salt')).toBeOnTheScreen();
    expect(screen.getByText('Mold, yeast')).toBeOnTheScreen();
    expect(screen.queryByText('Also written')).toBeNull();
  });

  it('opens its lesson', async () => {
    await renderMisoSheet({ ownedProductId: 'unlock_all' });

    await pressButton('Lesson · First section 2-1');

    expect(screen.getByText('Paragraph 2-1')).toBeOnTheScreen();
  });

  it('opens its lesson as a card, not as a modal', async () => {
    await renderMisoSheet({ ownedProductId: 'unlock_all' });

    // The sheet stays in the stack until the transition ends, so no timer may run.
    fireEvent.press(getButton('Lesson · First section 2-1'));

    expect(
      screen.UNSAFE_queryAllByProps({
        styleInterpolator: CardStyleInterpolators.forModalPresentationIOS,
      }).length,
    ).toBe(0);
  });

  it('leads to Unlock, and names no section, when its lesson is locked', async () => {
    await renderMisoSheet();
    expect(screen.queryByText(/First section 2-1/)).toBeNull();

    await pressButton('Lesson 2-1, locked');

    expect(getButton(/^Restore/)).toBeOnTheScreen();
  });

  it('leads to its lesson and back to the quiz after a purchase', async () => {
    await renderReviewSet([createReviewState('c1-003')]);
    await answerQuestion('correct');
    await pressButton('味噌 miso');
    await pressButton('Lesson 2-1, locked');

    await pressButton(/^Buy/);
    await pressButton('Done');
    await pressButton('Lesson · First section 2-1');
    await pressButton('Back to quiz');

    expect(screen.getByText('Explanation c1-003')).toBeOnTheScreen();
  });

  it('opens its unlocked questions as a list', async () => {
    await renderMisoSheet();

    await pressButton('2 questions');

    expect(getHeading('Question 1/2')).toBeOnTheScreen();
    expect(getDisplayedQuestion().id).toBe('c1-003');
  });
});
