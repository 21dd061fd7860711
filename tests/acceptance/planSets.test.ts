import { screen } from '@testing-library/react-native';

import { createAnswers, replayAnswers } from '../support/answerHistory';
import { listIdRange } from '../support/fixedContent';
import { answerQuestions, getButton, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { getHeading, getQuestionCounter } from '../support/studyLoop';

/** Leaves 1 review, 1 weak spot and 3 new questions in today's plan. */
function renderPlannedDay() {
  const studyData = replayAnswers(
    createAnswers(['c1-001'], 'wrong', [-1]),
    createAnswers(['c1-002'], 'correct', [-2, -1]),
    createAnswers(['c1-002'], 'wrong', [-1]),
    createAnswers(listIdRange(1, 3, 9), 'correct', [0]),
  );
  return renderApp({ studyData });
}

describe("the daily plan's sets", () => {
  it("are as long as Home's headline says", async () => {
    await renderPlannedDay();

    for (const [startLabel, expectedCount] of [
      ["Today's review", 1],
      ['Fix weak spots', 1],
      ['Start new', 3],
    ] as const) {
      expect(getHeading(new RegExp(`^${expectedCount} `))).toBeOnTheScreen();
      await pressButton(startLabel);
      expect(getQuestionCounter()).toHaveTextContent(`1/${expectedCount}`);
      await answerQuestions(expectedCount, 'correct');
      await pressButton('Home');
    }
  });

  it('follow one another from Result, which says when the day is done', async () => {
    await renderPlannedDay();

    for (const [startLabel, questionCount] of [
      ["Today's review", 1],
      ['Next: 1 weak spot', 1],
      ['Next: 3 new questions', 3],
    ] as const) {
      expect(screen.queryByText('Done for today')).toBeNull();
      await pressButton(startLabel);
      await answerQuestions(questionCount, 'correct');
    }

    expect(screen.getByText('Done for today')).toBeOnTheScreen();
    expect(getButton('Next: 10 new questions')).toBeOnTheScreen();
  });
});
