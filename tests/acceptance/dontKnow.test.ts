import { answerQuestion, getButton, pressButton, queryButton } from '../support/interactions';
import { restartApp } from '../support/renderApp';
import { importPickedFile, resetProgress } from '../support/settings';
import { getHeading, getQuestionCounter, renderNewSet } from '../support/studyLoop';
import { tapTwice } from '../support/taps';

const DONT_KNOW_LABEL = "I don't know";

async function renderUnknownAnswer() {
  const device = await renderNewSet();
  await pressButton(DONT_KNOW_LABEL);
  return device;
}

describe(`"${DONT_KNOW_LABEL}"`, () => {
  it('shows the answer and marks no choice as wrong', async () => {
    await renderUnknownAnswer();

    expect(getHeading('Now you know')).toBeOnTheScreen();
    expect(getButton(/correct answer$/)).toBeOnTheScreen();
    expect(queryButton(/incorrect$/)).toBeNull();
  });

  it('counts as a miss with no chosen choice', async () => {
    const { database } = await renderUnknownAnswer();

    expect(database.getRows('AnswerLog')).toMatchObject([{ chosenIndex: null, correct: 0 }]);
    expect(database.getRows('ReviewState')).toMatchObject([{ timesWrong: 1, repetitions: 0 }]);
    expect(getQuestionCounter()).toHaveTextContent('1/11');
  });

  it('is resumed at its feedback after a restart', async () => {
    await restartApp(await renderUnknownAnswer());

    await pressButton(/Resume/);

    expect(getHeading('Now you know')).toBeOnTheScreen();
  });

  it('survives a backup round trip', async () => {
    const { database, backupFiles } = await renderUnknownAnswer();
    const expectedRows = database.getRows('AnswerLog');
    await pressButton('Close');
    await pressButton('Settings');
    await pressButton('Save a backup');
    await resetProgress();
    expect(database.getRows('AnswerLog')).toEqual([]);

    backupFiles.setPickedText(backupFiles.sharedFiles[0]!.fileText);
    await importPickedFile();

    expect(database.getRows('AnswerLog')).toEqual(expectedRows);
  });

  it('is not reached by a double tap on "Next"', async () => {
    const { database } = await renderNewSet();
    await answerQuestion('correct');

    await tapTwice(getButton('Next'), 300, () => getButton(DONT_KNOW_LABEL));

    expect(getQuestionCounter()).toHaveTextContent('2/10');
    expect(database.getRows('AnswerLog')).toHaveLength(1);
  });

  it('does not reach "Next" on a double tap', async () => {
    await renderNewSet();

    await tapTwice(getButton(DONT_KNOW_LABEL), 300, () => getButton('Next'));

    expect(getQuestionCounter()).toHaveTextContent('1/11');
  });
});
