import { screen } from '@testing-library/react-native';

import { createBackupText } from '../support/backupData';
import { answerQuestions, pressButton } from '../support/interactions';
import { renderApp, restartApp } from '../support/renderApp';
import { createReviewStates, renderAnsweredQuestion, renderReviewSet } from '../support/studyLoop';
import type { TestDevice } from '../support/testDevice';

const NOTICE_TITLE = 'This also changes';

async function openImportDialog(device: TestDevice, examDate: string | null = null) {
  await restartApp(device);
  device.backupFiles.setPickedText(createBackupText({ examDate }));
  await pressButton('Settings');
  await pressButton('Load a backup');
  expect(screen.getByText('Replace your data?')).toBeOnTheScreen();
}

describe('the import confirmation', () => {
  it.each([
    ['2027-11-14', null, 'Your exam date, Nov 14, 2027, will be removed.'],
    ['2027-11-14', '2026-11-15', 'Your exam date will change from Nov 14, 2027 to Nov 15, 2026.'],
    [null, '2027-11-28', 'Your exam date will be set to Nov 28, 2027.'],
  ])('names a change of exam date from %s to %s', async (examDate, backupDate, expectedText) => {
    const device = await renderApp({ studyData: { examDate } });

    await openImportDialog(device, backupDate);

    expect(screen.getByText(NOTICE_TITLE)).toBeOnTheScreen();
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('names an unfinished set', async () => {
    const device = await renderAnsweredQuestion();

    await openImportDialog(device);

    expect(screen.getByText('Your unfinished set will be discarded.')).toBeOnTheScreen();
  });

  it('names an unfinished exam', async () => {
    const device = await renderApp();
    await pressButton('Mock exam');
    await pressButton(/^Start/);

    await openImportDialog(device);

    expect(screen.getByText(/^Your unfinished mock exam and its answers/)).toBeOnTheScreen();
  });

  it('has no notice for the same exam date and a finished set', async () => {
    const device = await renderReviewSet(createReviewStates(1, 1));
    await answerQuestions(1, 'correct');

    await openImportDialog(device);

    expect(screen.queryByText(NOTICE_TITLE)).not.toBeOnTheScreen();
  });
});
