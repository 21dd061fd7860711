import { screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createAnswers, replayAnswers } from '../support/answerHistory';
import { createFixedContent } from '../support/fixedContent';
import {
  answerQuestion,
  answerQuestions,
  getButton,
  getChoice,
  getWrongIndex,
  pressButton,
  queryButton,
} from '../support/interactions';
import { advanceTime, renderApp, restartApp, waitForIdle } from '../support/renderApp';
import {
  createReviewStates,
  getHeading,
  getQuestionCounter,
  renderNewSet,
  renderReviewSet,
} from '../support/studyLoop';
import { createWriteLatency, DISTANT_POINT, tapControl } from '../support/taps';
import { getQuestion, setTestContent } from '../support/testContent';

setTestContent(createFixedContent({ 'c1-001': { termIds: ['hakko', 'koji'] } }));

const question = getQuestion('c1-001');
const correctChoice = question.en.choices[question.correctIndex]!;
const wrongChoice = question.en.choices[getWrongIndex(question)]!;

function getChoiceButtons() {
  return within(screen.getByLabelText('Choices')).getAllByRole('button');
}

/** The index in the bank of each choice, from top to bottom. */
function getChoiceOrder() {
  return getChoiceButtons().map((button) =>
    question.en.choices.findIndex((choice) => within(button).queryByText(choice)),
  );
}

function getDisplayedNotes() {
  return question.en.choiceNotes.filter((note) => note !== null && screen.queryByText(note));
}

describe('an unanswered question', () => {
  it('shows the position in the set, the stem and the four choices', async () => {
    await renderNewSet();

    expect(getQuestionCounter()).toHaveTextContent('1/10');
    expect(getHeading(question.en.stem)).toBeOnTheScreen();
    expect(getChoiceOrder().sort()).toEqual([0, 1, 2, 3]);
  });

  it('hides the answer, the explanation, the memo and "Next"', async () => {
    await renderNewSet();

    expect(queryButton(/correct answer$/)).toBeNull();
    expect(screen.queryByText(question.en.explanation)).toBeNull();
    expect(screen.queryByLabelText('My memo')).toBeNull();
    expect(queryButton('Next')).toBeNull();
  });
});

describe('the order of the choices', () => {
  it('is shuffled again when the question is repeated', async () => {
    await renderReviewSet(createReviewStates(1, 1));
    const firstOrder = getChoiceOrder();

    await answerQuestions(1, 'wrong');

    expect(getChoiceOrder()).not.toEqual(firstOrder);
  });

  it('does not change when the question is bookmarked and answered', async () => {
    await renderNewSet();
    const initialOrder = getChoiceOrder();

    await pressButton('Add bookmark');
    await answerQuestion('wrong');

    const gradedIndexes = [question.correctIndex, getWrongIndex(question)];
    expect(getChoiceOrder()).toEqual(initialOrder.filter((index) => gradedIndexes.includes(index)));
  });

  it('does not affect chosenIndex, which is the index in the bank', async () => {
    const { database } = await renderNewSet();
    const movedIndex = getChoiceOrder().find(
      (bankIndex, displayIndex) => bankIndex !== displayIndex,
    )!;

    await pressButton(question.en.choices[movedIndex]!);

    expect(database.getRows('AnswerLog')).toMatchObject([{ chosenIndex: movedIndex }]);
  });
});

describe.each([
  { outcome: 'correct', verdict: 'Correct', announcement: 'Correct' },
  {
    outcome: 'wrong',
    verdict: 'Not quite',
    announcement: `Not quite. The answer is: ${correctChoice}`,
  },
] as const)('the feedback on a $outcome answer', ({ outcome, verdict, announcement }) => {
  it('shows the verdict, the correct choice and the explanation', async () => {
    await renderNewSet();

    await answerQuestion(outcome);

    expect(getHeading(verdict)).toBeOnTheScreen();
    expect(getButton(`${correctChoice}, correct answer`)).toBeOnTheScreen();
    expect(screen.getByText(question.en.explanation)).toBeOnTheScreen();
  });

  it('is announced once to screen readers', async () => {
    await renderNewSet();
    const announceText = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    await answerQuestion(outcome);

    expect(announceText.mock.calls).toEqual([[announcement]]);
  });
});

describe('a correct answer', () => {
  it('shows no note on a wrong choice', async () => {
    await renderNewSet();

    await answerQuestion('correct');

    expect(getDisplayedNotes()).toEqual([]);
  });

  it('shows the Japanese terms with their romaji', async () => {
    await renderNewSet();

    await answerQuestion('correct');

    expect(screen.getByText('発酵 hakkō')).toBeOnTheScreen();
    expect(screen.getByText('麹 kōji')).toBeOnTheScreen();
  });

  it('names the day of the next review', async () => {
    await renderApp({ studyData: replayAnswers(createAnswers(['c1-001'], 'correct', [-1])) });
    await pressButton("Today's review");

    await answerQuestion('correct');

    expect(screen.getByText('Next review: Oct 16')).toBeOnTheScreen();
  });
});

describe('a wrong answer', () => {
  it('marks the chosen choice', async () => {
    await renderNewSet();

    await answerQuestion('wrong');

    expect(getButton(/incorrect$/)).toHaveAccessibleName(`${wrongChoice}, your answer, incorrect`);
  });

  it('shows the note on the chosen choice only', async () => {
    await renderNewSet();

    await answerQuestion('wrong');

    expect(getDisplayedNotes()).toEqual([question.en.choiceNotes[getWrongIndex(question)]]);
  });

  it('disables the choices', async () => {
    await renderNewSet();

    await answerQuestion('wrong');

    getChoiceButtons().forEach((button) => expect(button).toBeDisabled());
  });

  it('lengthens the set by one and says so', async () => {
    await renderNewSet();

    await answerQuestion('wrong');

    expect(getQuestionCounter()).toHaveTextContent('1/11');
    expect(screen.getByText('Comes back in this set')).toBeOnTheScreen();
  });

  it('does not lengthen the set when it answers the repeat of a miss', async () => {
    await renderReviewSet(createReviewStates(1, 1));
    await answerQuestions(1, 'wrong');

    await answerQuestion('wrong');

    expect(getQuestionCounter()).toHaveTextContent('2/2');
    expect(screen.getByText('Weak until you get it right on two later days')).toBeOnTheScreen();
  });
});

describe('two choices tapped 80 ms apart', () => {
  it.each([10, 120])('log only the first when a write takes %d ms', async (latencyMs) => {
    const device = await renderApp();
    await restartApp(device, createWriteLatency(device, latencyMs));
    await pressButton('Start new');
    const [firstChoice, secondChoice] = [getChoice('wrong'), getChoice('correct')];

    tapControl(firstChoice);
    await advanceTime(80);
    tapControl(secondChoice, DISTANT_POINT);
    await waitForIdle();

    expect(device.database.getRows('AnswerLog')).toMatchObject([
      { questionId: 'c1-001', correct: 0 },
    ]);
    expect(getHeading('Not quite')).toBeOnTheScreen();
  });
});
