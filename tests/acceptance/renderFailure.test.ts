import { allowConsoleOutput } from '../support/consoleGuard';
import { answerQuestion, getButton, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { getHeading, getStat, typeMemo } from '../support/studyLoop';

/** The second question throws while rendering, which is when Quiz shuffles its choices. */
async function renderFailedQuestion(firstMemoText = '') {
  allowConsoleOutput(/Injected render fault/);
  const random = jest.fn(() => 0.5);
  const device = await renderApp({ services: { random } });
  await pressButton('Start new');
  await answerQuestion('correct');
  typeMemo(firstMemoText);
  random.mockImplementation(() => {
    throw new Error('Injected render fault');
  });
  await pressButton('Next');
  random.mockImplementation(() => 0.5);
  return device;
}

describe('a render error', () => {
  it('gets the recovery screen', async () => {
    await renderFailedQuestion();

    expect(getHeading('Something went wrong')).toBeOnTheScreen();
  });

  it('returns to Home on "Try again", with the answer and the set kept', async () => {
    await renderFailedQuestion();

    await pressButton('Try again');

    expect(getStat('1 answer')).toBeOnTheScreen();
    expect(getButton('Resume')).toHaveTextContent(/2\/10/);
  });

  it('does not lose a memo whose autosave was pending', async () => {
    const { database } = await renderFailedQuestion('Bread counts too');

    expect(database.getRows('Memo')).toMatchObject([{ text: 'Bread counts too' }]);
  });
});
