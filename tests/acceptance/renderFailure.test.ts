import { allowConsoleOutput } from '../support/consoleGuard';
import { getButton, pressButton } from '../support/interactions';
import { getHeading, getStat, renderAnsweredQuestion, typeMemo } from '../support/studyLoop';
import { getQuestion } from '../support/testContent';

const { title: topicTitle } = getQuestion('c1-002').topic;

/** The second question throws while rendering, when Quiz reads the title of its topic. */
async function renderFailedQuestion(firstMemoText = '') {
  allowConsoleOutput(/Injected render fault/);
  const device = await renderAnsweredQuestion();
  typeMemo(firstMemoText);
  const { en: value } = topicTitle;
  Object.defineProperty(topicTitle, 'en', {
    get() {
      throw new Error('Injected render fault');
    },
  });
  await pressButton('Next');
  Object.defineProperty(topicTitle, 'en', { value });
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
