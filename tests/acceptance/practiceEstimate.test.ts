import { screen } from '@testing-library/react-native';

import { createAnswers, replayAnswers } from '../support/answerHistory';
import { listIdRange } from '../support/fixedContent';
import { answerQuestion, pressButton } from '../support/interactions';
import { renderExam, submitExam } from '../support/mockExam';
import { renderApp, resumeAppAt } from '../support/renderApp';
import { getTestBank, listQuestionIds } from '../support/testContent';

const ALL_IDS = getTestBank().questions.map((question) => question.id);

function queryEstimate() {
  return screen.queryByText(/^likely /);
}

describe('the practice estimate', () => {
  it('is withheld after 43/50 on chapter 1 alone, and names the other chapters', async () => {
    const studyData = replayAnswers(
      createAnswers(listIdRange(1, 1, 43), 'correct', [0]),
      createAnswers(listIdRange(1, 44, 50), 'wrong', [0]),
    );
    await renderApp({ studyData });

    await pressButton('Progress');

    expect(queryEstimate()).toBeNull();
    expect(screen.getByRole('group')).toHaveTextContent(/^Fermented food guide10 to go/);
    expect(screen.getAllByText('10 to go')).toHaveLength(5);
  });

  it("appears with the last chapter's tenth question", async () => {
    const seenIds = [1, 2, 3, 4, 5].flatMap((chapterId) => listQuestionIds(chapterId, 10));
    const studyData = replayAnswers(
      createAnswers(seenIds, 'wrong', [-1]),
      createAnswers(listQuestionIds(6, 9), 'wrong', [0]),
    );
    await renderApp({ ownedProductId: 'unlock_all', studyData });
    await pressButton('Progress');
    expect(screen.getByRole('group')).toHaveTextContent('Nutrition and health1 to go');

    await pressButton(/^Nutrition and health,/);
    await pressButton('Start new');
    await answerQuestion('wrong');
    await pressButton('Close');
    await pressButton('Go back');

    expect(queryEstimate()).toHaveTextContent(/15–35%$/);
  });

  it("counts the ungraded misses of an exam taken after the day's reviews", async () => {
    const studyData = replayAnswers(
      createAnswers(ALL_IDS, 'correct', [-3, -2]),
      createAnswers(listQuestionIds(1, 20), 'correct', [0]),
    );
    await renderExam({ ownedProductId: 'unlock_all', correctCount: 10, wrongCount: 10, studyData });

    await submitExam();
    await pressButton('Home');
    await pressButton('Progress');

    // (280 × 0.95 + 10 × 1 + 10 × 0.25) / 300 = 0.93, against 0.95 without the misses.
    expect(queryEstimate()).toHaveTextContent(/83–100%$/);
  });

  it('falls to 50% after 28 days without an answer', async () => {
    const studyData = replayAnswers(createAnswers(ALL_IDS, 'correct', [0]));
    await renderApp({ ownedProductId: 'unlock_all', studyData });
    await pressButton('Progress');
    expect(queryEstimate()).toHaveTextContent(/90–100%$/);

    await resumeAppAt('2027-11-07T09:00');

    // 0.25 + 0.75 / (1 + 28 / (14 × 1)) = 0.5
    expect(queryEstimate()).toHaveTextContent(/40–60%$/);
  });
});
