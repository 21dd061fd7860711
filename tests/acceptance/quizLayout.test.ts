import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, ScrollView, View } from 'react-native';
import { LinearTransition } from 'react-native-reanimated';

import { ChapterDrawing } from '../../src/components/illustrations/ChapterArt';
import { DrawingSpacer } from '../../src/components/question/DrawingSpacer';
import { answerQuestion, getButton, getWrongIndex, pressButton } from '../support/interactions';
import { findAncestor, listAncestors, reportLayout } from '../support/layout';
import {
  getHeading,
  getMemoField,
  renderAnsweredQuestion,
  renderNewSet,
  typeMemo,
} from '../support/studyLoop';
import { getQuestion } from '../support/testContent';

const question = getQuestion('c1-001');
const notes = question.en.choiceNotes.filter((note) => note !== null);

describe("the chapter's drawing", () => {
  it.each([
    [200, 1],
    [40, 0],
  ])('with %d points of spare height is shown %d times', async (height, expectedCount) => {
    await renderNewSet();
    const spacer = screen.UNSAFE_getByType(DrawingSpacer);

    await reportLayout(spacer.findByType(View), 0, height);

    expect(spacer.findAllByType(ChapterDrawing)).toHaveLength(expectedCount);
  });
});

describe('the topic chip', () => {
  it("opens the topic's lesson", async () => {
    await renderNewSet();

    await pressButton(/, open the lesson$/);

    expect(getHeading('Lesson 1-1')).toBeOnTheScreen();
  });
});

describe('the choices of an answered question', () => {
  it('are the correct one and the chosen one, with its note', async () => {
    await renderNewSet();

    await answerQuestion('wrong');

    const choices = within(screen.getByLabelText('Choices'));
    expect(choices.getAllByRole('button')).toHaveLength(2);
    expect(choices.getByText(question.en.choiceNotes[getWrongIndex(question)]!)).toBeOnTheScreen();
  });

  it.each([
    ['wrong', 'Why not the other two?'],
    ['correct', 'Why not the other three?'],
  ] as const)('show every note after a %s answer and "%s"', async (outcome, label) => {
    await renderNewSet();
    await answerQuestion(outcome);

    await pressButton(label);

    expect(notes.filter((note) => screen.queryByText(note))).toHaveLength(3);
  });
});

describe('the transition to the feedback', () => {
  function listTransitionDurations() {
    return listAncestors(getHeading(question.en.stem)).flatMap(({ props }) =>
      props.layout instanceof LinearTransition ? props.layout.getDuration() : [],
    );
  }

  it('lasts under 250 ms', async () => {
    await renderNewSet();

    expect(listTransitionDurations()[0]).toBeLessThan(250);
  });

  it('is absent with reduced motion', async () => {
    await renderNewSet();
    const { calls } = (AccessibilityInfo.addEventListener as jest.Mock).mock;
    const [, setReducedMotion] = calls.findLast(
      ([eventName]) => eventName === 'reduceMotionChanged',
    );

    await act(async () => setReducedMotion(true));

    expect(listTransitionDurations()).toEqual([]);
  });

  it.each([
    ['does not scroll if the explanation is in view', 300, []],
    ['scrolls to the start of the explanation', 368, [20]],
    ['scrolls no further than the stem while the verdict is in view', 440, [44]],
    ['scrolls past the stem to a verdict that would be out of view', 900, [44, 488]],
  ])('%s', async (_name, feedbackOffset, expectedOffsets) => {
    await renderAnsweredQuestion();
    await reportLayout(findAncestor(getHeading('Correct'), ScrollView)!, 0, 500);
    await reportLayout(getButton('Show in Japanese'), 4, 36);
    const scrollTo = (ScrollView.prototype.scrollTo as jest.Mock).mockClear();

    await reportLayout(getHeading('Correct'), feedbackOffset, 400);

    expect(scrollTo.mock.calls.map(([{ y }]) => y)).toEqual(expectedOffsets);
  });
});

describe('the memo field', () => {
  it('is one line with no title until it is focused', async () => {
    await renderAnsweredQuestion();
    expect(screen.queryByText('My memo')).toBeNull();

    fireEvent(getMemoField(), 'focus');

    expect(screen.getByText('My memo')).toBeOnTheScreen();
  });

  it('stays expanded after a blur if it has text', async () => {
    await renderAnsweredQuestion();
    typeMemo('麹');

    await act(async () => fireEvent(getMemoField(), 'blur'));

    expect(screen.getByText('My memo')).toBeOnTheScreen();
  });
});
