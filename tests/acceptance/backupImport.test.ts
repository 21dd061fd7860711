import { screen } from '@testing-library/react-native';

import { EMPTY_STUDY_DATA } from '../../src/utils/study/studyData';
import {
  BACKUP_TIMESTAMP,
  createAnswerLog,
  createBackupText,
  SAMPLE_STUDY_DATA,
} from '../support/backupData';
import { allowConsoleOutput } from '../support/consoleGuard';
import { getButton, pressButton, queryButton } from '../support/interactions';
import { setReminderToggle } from '../support/serviceInteractions';
import { importPickedFile, renderSettings } from '../support/settings';
import { createReviewState } from '../support/testData';
import type { DeviceOptions } from '../support/testDevice';

/** Opens Settings on a device whose file picker returns `fileText`. */
async function renderWithPickedText(fileText: string, options: DeviceOptions = {}) {
  const device = await renderSettings(options);
  device.backupFiles.setPickedText(fileText);
  return device;
}

describe('the import confirmation', () => {
  it("shows the backup's date, and its counts beside the current ones", async () => {
    await renderWithPickedText(createBackupText(), {
      studyData: { answerLog: createAnswerLog(7), reviewStates: [createReviewState('c1-001')] },
    });

    await pressButton('Load a backup');

    expect(screen.getByText('Backup saved Oct 9, 2027, 12:00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Answers: Now 7, Backup 5')).toBeOnTheScreen();
    expect(screen.getByLabelText('Reached: Now 1, Backup 4')).toBeOnTheScreen();
    expect(screen.getByLabelText('Memos: Now 0, Backup 3')).toBeOnTheScreen();
    expect(screen.getByLabelText('Bookmarks: Now 0, Backup 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Mock exams: Now 0, Backup 1')).toBeOnTheScreen();
  });

  it('excludes unknown question ids from the reached counts, as Home does', async () => {
    const reviewStates = [createReviewState('c1-001'), createReviewState('c9-999')];
    await renderWithPickedText(createBackupText({ reviewStates }), { studyData: { reviewStates } });

    await pressButton('Load a backup');

    expect(screen.getByLabelText(/^Reached:/)).toHaveAccessibleName('Reached: Now 1, Backup 1');
  });

  it('closes on "Cancel" and changes nothing', async () => {
    const { database } = await renderWithPickedText(createBackupText());
    const expectedTables = database.dumpTables();
    await pressButton('Load a backup');

    await pressButton('Cancel');

    expect(queryButton('Replace')).toBeNull();
    expect(database.dumpTables()).toEqual(expectedTables);
  });
});

describe('Replace', () => {
  it('closes the dialog and reports success', async () => {
    await renderWithPickedText(createBackupText());

    await importPickedFile();

    expect(screen.getByRole('alert')).toHaveTextContent('Backup loaded');
    expect(queryButton('Replace')).toBeNull();
  });

  it('removes the progress bar and shows an error when the write fails', async () => {
    allowConsoleOutput(/Injected fault/);
    const { database } = await renderWithPickedText(createBackupText());
    database.shouldFail = (sql) => sql === 'COMMIT';

    await importPickedFile();

    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn't save that/);
    expect(screen.queryByRole('progressbar')).toBeNull();
  });

  it('updates Home without a restart', async () => {
    await renderWithPickedText(createBackupText());

    await importPickedFile();
    await pressButton('Go back');

    expect(screen.getByLabelText('3 day streak')).toBeOnTheScreen();
    expect(screen.getByLabelText('3 due today')).toBeOnTheScreen();
    expect(screen.getByLabelText('5 answers')).toBeOnTheScreen();
    expect(screen.getByLabelText('4/300 reached')).toBeOnTheScreen();
  });

  it('deletes the current data instead of merging it', async () => {
    const { database } = await renderWithPickedText(createBackupText(EMPTY_STUDY_DATA), {
      studyData: SAMPLE_STUDY_DATA,
    });

    await importPickedFile();

    expect(database.dumpTables()).toMatchObject({
      ReviewState: [],
      AnswerLog: [],
      Memo: [],
      Bookmark: [],
      Streak: [],
      ExamResult: [],
      Settings: [{ examDate: null }],
    });
  });

  it('reschedules the reminder with the imported due counts', async () => {
    const { reminders } = await renderWithPickedText(createBackupText());
    await setReminderToggle(true);

    await importPickedFile();

    expect(reminders.schedule?.notificationBodies.slice(0, 2)).toEqual([
      { fireDay: '2027-10-10', text: '3 reviews due today' },
      { fireDay: '2027-10-11', text: '4 reviews due today' },
    ]);
  });

  it('unlocks nothing for a file that has entitlements and paid progress', async () => {
    const entitlement = {
      productId: 'unlock_all_no_ads',
      unlockAll: true,
      noAds: true,
      transactionId: 'transaction-1',
      verifiedAt: BACKUP_TIMESTAMP,
    };
    const reviewStates = [createReviewState('c2-001')];
    const { database } = await renderWithPickedText(
      createBackupText({ ...entitlement, entitlements: [entitlement], reviewStates }),
    );

    await importPickedFile();
    await pressButton('Go back');

    expect(database.getRows('Entitlement')).toEqual([]);
    expect(screen.getAllByRole('button', { name: /, locked$/ })).toHaveLength(5);
    expect(screen.getByLabelText('0 due today')).toBeOnTheScreen();
  });

  it("keeps the device's entitlement", async () => {
    const { database } = await renderWithPickedText(createBackupText(), {
      ownedProductId: 'unlock_all',
    });

    await importPickedFile();
    await pressButton('Go back');

    expect(database.getRows('Entitlement')).toMatchObject([{ productId: 'unlock_all' }]);
    expect(screen.queryAllByRole('button', { name: /, locked$/ })).toHaveLength(0);
  });
});

describe('an imported exam date', () => {
  it('shows in Settings without a restart', async () => {
    const { backupFiles } = await renderSettings();
    backupFiles.setPickedText(createBackupText({ examDate: '2027-11-28' }));

    await importPickedFile();

    expect(getButton(/^Exam date/)).toHaveTextContent(/Nov 28/);
  });
});
