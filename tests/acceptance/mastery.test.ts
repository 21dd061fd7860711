import { screen } from '@testing-library/react-native';

import { createAnswers, replayAnswers } from '../support/answerHistory';
import { createPaperResult } from '../support/examResults';
import { listIdRange } from '../support/fixedContent';
import { answerQuestion, getButton, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { getQuestionRow, renderNewSet } from '../support/studyLoop';
import { getTextContent } from '../support/textContent';

describe('a topic with six misses among eight answered questions', () => {
  beforeEach(async () => {
    await renderApp({
      studyData: replayAnswers(
        createAnswers(listIdRange(1, 1, 6), 'wrong', [0]),
        createAnswers(listIdRange(1, 1, 8), 'correct', [0]),
      ),
    });
  });

  it("counts two known and six weak in Home's chapter row", () => {
    expect(getButton(/^Fermentation basics,/)).toHaveTextContent(/2\/50 known · 6 weak/);
  });

  it('counts two known and six weak in its own row', async () => {
    await pressButton(/^Fermentation basics,/);

    expect(getButton(/^Topic 1A,/)).toHaveTextContent(/2\/10 known · 6 weak/);
  });

  it.each([
    { screenName: 'Chapter', path: [/^Fermentation basics,/], expectedNewText: '42 new' },
    {
      screenName: 'Topic',
      path: [/^Fermentation basics,/, /^Topic 1A,/],
      expectedNewText: '2 new',
    },
  ])('has a legend on $screenName', async ({ path, expectedNewText }) => {
    for (const buttonName of path) await pressButton(buttonName);

    const labels = screen.getAllByText(/^\d+ (known|weak|new)$/).map(getTextContent);

    expect(labels).toEqual(['2 known', '6 weak', expectedNewText]);
  });

  it('names the status of each question', async () => {
    await pressButton(/^Fermentation basics,/);
    await pressButton(/^Topic 1A,/);

    expect(getQuestionRow('c1-006')).toHaveTextContent(/^Weak/);
    expect(getQuestionRow('c1-007')).toHaveTextContent(/^Known/);
    expect(getQuestionRow('c1-009')).toHaveTextContent(/^New/);
  });
});

describe("a chapter's mastery", () => {
  it('follows an answer at once', async () => {
    await renderNewSet();

    await answerQuestion('wrong');
    await pressButton('Close');

    expect(getButton(/^Fermentation basics,/)).toHaveTextContent(/0\/50 known · 1 weak/);
  });

  it('counts a missed paper question as due only', async () => {
    await renderApp({
      ownedProductId: 'unlock_all',
      studyData: {
        ...replayAnswers(createAnswers(['p1-c6-16'], 'wrong', [-1])),
        examResults: [createPaperResult(1, 99)],
      },
    });

    expect(getButton(/^Nutrition and health,/)).toHaveAccessibleName(
      'Nutrition and health, 0 of 50 answered, 0 known, 0 weak, 1 due',
    );
  });
});
