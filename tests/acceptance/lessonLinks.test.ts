import { screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { createFixedContent } from '../support/fixedContent';
import {
  answerQuestions,
  getButton,
  getDisplayedQuestion,
  pressButton,
  queryButton,
} from '../support/interactions';
import { reportLayout } from '../support/layout';
import { renderLesson } from '../support/lessons';
import { renderExam } from '../support/mockExam';
import { renderApp } from '../support/renderApp';
import {
  getHeading,
  getMemoField,
  pressQuestionRow,
  renderAnsweredQuestion,
  renderBookmarks,
  renderNewSet,
  renderQuestionView,
  typeMemo,
} from '../support/studyLoop';
import { setTestContent } from '../support/testContent';

const OFFER_LABEL = 'New topic? Read the lesson';

setTestContent(
  createFixedContent({
    'c1-030': { en: { stem: 'Which is **NOT** a mold?', explanation: 'It is **yeast**.' } },
  }),
);

function listChoiceLabels() {
  return screen
    .getAllByLabelText(/^Choice c1-001/)
    .map(({ props }) => props.accessibilityLabel ?? props['aria-label']);
}

describe('Topic', () => {
  it('opens its own lessons', async () => {
    await renderApp();
    await pressButton(/^Fermentation basics,/);
    await pressButton(/^Topic 1B,/);
    expect(queryButton('Lesson 1-1')).toBeNull();

    await pressButton('Lesson 1-2');

    expect(screen.getByText('Introduction 1-2')).toBeOnTheScreen();
  });
});

describe('Home', () => {
  it("counts each chapter's lessons", async () => {
    await renderApp();

    expect(getButton(/^Fermentation basics,/)).toHaveTextContent(/5 lessons · 50 questions/);
    expect(getButton('History, locked')).toHaveTextContent(/5 lessons · 50 questions/);
  });
});

describe('Quiz', () => {
  it('offers the lesson of an untouched topic, which returns to the same question', async () => {
    await renderNewSet();
    const expectedLabels = listChoiceLabels();

    await pressButton(OFFER_LABEL);
    expect(queryButton('Practice')).toBeNull();
    await pressButton('Back to quiz');

    expect(listChoiceLabels()).toEqual(expectedLabels);
  });

  it('does not offer the lesson that the setup card has opened', async () => {
    await renderApp();
    await pressButton(/^Read the first lesson/);
    await pressButton('Go back');

    await pressButton('Start new');

    expect(queryButton(OFFER_LABEL)).toBeNull();
  });

  it('does not offer the lesson whose "Practice" started the set', async () => {
    await renderLesson('Lesson 1-2');

    await pressButton('Practice');

    expect(getDisplayedQuestion().id).toBe('c1-011');
    expect(queryButton(OFFER_LABEL)).toBeNull();
  });

  it("offers no lesson at the topic's second question", async () => {
    await renderNewSet();

    await answerQuestions(1, 'correct');

    expect(queryButton(OFFER_LABEL)).toBeNull();
  });

  it('returns from the section of a question to its feedback, with the study data unchanged', async () => {
    const { database } = await renderAnsweredQuestion();
    const expectedTables = { ...database.dumpTables(), Settings: expect.anything() };

    await pressButton('Second section 1-1');
    expect(getHeading('Lesson 1-1')).toBeOnTheScreen();
    await pressButton('Go back');

    expect(screen.getByText('Explanation c1-001')).toBeOnTheScreen();
    expect(database.dumpTables()).toEqual(expectedTables);
  });
});

describe('a memo that is open on two screens', () => {
  it('shows the edit of the upper screen on the lower one', async () => {
    await renderAnsweredQuestion();
    await pressButton('Second section 1-1');
    await pressQuestionRow('c1-001');

    typeMemo('Hint');
    await pressButton('Go back');
    await pressButton('Back to quiz');

    expect(getMemoField()).toHaveDisplayValue('Hint');
  });

  it('shows an edit that is saved only as the upper screen closes', async () => {
    await renderAnsweredQuestion();
    await pressButton('発酵 hakkō');
    await pressButton('50 questions');

    typeMemo('Hint');
    await pressButton('Go back');

    expect(getMemoField()).toHaveDisplayValue('Hint');
  });
});

describe('Question View', () => {
  it('shows no raw mark in a stem or an explanation', async () => {
    await renderBookmarks(['c1-030']);

    await pressButton('Which is NOT a mold?');

    expect(screen.getByText('NOT')).toHaveStyle({ textDecorationLine: 'underline' });
    expect(screen.getByText('It is yeast.')).toBeOnTheScreen();
  });

  it("scrolls the lesson to the question's section, once", async () => {
    await renderQuestionView('c1-001');
    await pressButton('Second section 1-1');
    const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();

    await reportLayout(getHeading('Second section 1-1'), 900, 300);
    await reportLayout(getHeading('Second section 1-1'), 950, 300);

    expect(scrollTo.mock.calls).toEqual([[{ y: 900, animated: false }]]);
  });

  it('steps through the list that opened it, and stops at both ends', async () => {
    await renderBookmarks(['c1-007', 'c1-002', 'c1-040']);
    await pressQuestionRow('c1-002');

    await pressButton('Next');
    expect(getDisplayedQuestion().id).toBe('c1-040');
    expect(getButton('Next')).toBeDisabled();
    await pressButton('Previous');
    await pressButton('Previous');

    expect(getHeading('Question 1/3')).toBeOnTheScreen();
    expect(getButton('Previous')).toBeDisabled();
  });

  it('saves a memo under its own question when it steps to the next', async () => {
    const { database } = await renderBookmarks(['c1-001', 'c1-002']);
    await pressQuestionRow('c1-001');

    typeMemo('Hint');
    await pressButton('Next');

    expect(database.dumpTables().Memo).toMatchObject([{ questionId: 'c1-001', text: 'Hint' }]);
    expect(getMemoField()).toHaveDisplayValue('');
  });
});

describe('Exam', () => {
  it('has no way into a lesson, even in an untouched topic', async () => {
    await renderExam();

    expect(queryButton(/lesson/i)).toBeNull();
  });
});
