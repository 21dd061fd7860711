import { screen } from '@testing-library/react-native';

import { SAMPLE_STUDY_DATA } from '../support/backupData';
import { allowConsoleOutput } from '../support/consoleGuard';
import { answerQuestion, pressButton, queryButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { getStoredProductIds, setReminderToggle } from '../support/serviceInteractions';
import { renderSettings, resetProgress } from '../support/settings';
import { getMemoField, getStat } from '../support/studyLoop';
import type { DeviceOptions, TestDevice } from '../support/testDevice';

const DEVICE_OPTIONS: DeviceOptions = {
  ownedProductId: 'unlock_all',
  studyData: SAMPLE_STUDY_DATA,
};

function listNonEmptyTables({ database }: TestDevice) {
  return Object.entries(database.dumpTables())
    .filter(([, rows]) => rows.length > 0)
    .map(([tableName]) => tableName);
}

describe('the reset dialog', () => {
  it('names what is deleted and what stays', async () => {
    await renderSettings(DEVICE_OPTIONS);

    await pressButton('Reset progress');

    expect(screen.getByText(/^This deletes/)).toHaveTextContent(
      /answers, review schedule, streak, memos, bookmarks and mock exam results/,
    );
    expect(screen.getByText('Your purchases and settings stay.')).toBeOnTheScreen();
  });

  it('closes without a change on Cancel', async () => {
    const { database } = await renderSettings(DEVICE_OPTIONS);
    const expectedTables = database.dumpTables();
    await pressButton('Reset progress');

    await pressButton('Cancel');

    expect(screen.queryByText('Reset all progress?')).toBeNull();
    expect(database.dumpTables()).toEqual(expectedTables);
  });

  it('closes with a confirmation on Reset', async () => {
    await renderSettings(DEVICE_OPTIONS);

    await resetProgress();

    expect(screen.queryByText('Reset all progress?')).toBeNull();
    expect(screen.getByRole('alert')).toHaveTextContent('Progress reset');
  });
});

describe('a reset', () => {
  it('empties every table except Entitlement and Settings', async () => {
    const device = await renderSettings(DEVICE_OPTIONS);

    await resetProgress();

    expect(listNonEmptyTables(device)).toEqual(['Entitlement', 'Settings']);
  });

  it('keeps the purchase', async () => {
    const device = await renderSettings(DEVICE_OPTIONS);

    await resetProgress();

    expect(getStoredProductIds(device)).toEqual(['unlock_all']);
  });

  it('keeps the value of every setting', async () => {
    const device = await renderSettings(DEVICE_OPTIONS);
    await setReminderToggle(true);

    await resetProgress();

    expect(device.database.getRows('Settings')).toMatchObject([
      { reminderEnabled: 1, notificationPermission: 'granted', examDate: '2027-11-28' },
    ]);
  });

  it("sets each of Home's statistics to 0", async () => {
    await renderSettings(DEVICE_OPTIONS);

    await resetProgress();
    await pressButton('Go back');

    expect(getStat('0 day streak')).toBeOnTheScreen();
    expect(getStat('0 due today')).toBeOnTheScreen();
    expect(getStat('0 answers')).toBeOnTheScreen();
    expect(getStat('0/300 reached')).toBeOnTheScreen();
  });

  it.each([
    ['Bookmarks', 'Study bookmarks'],
    ['Mock exam', 'Past results'],
  ])('clears the list on %s without a restart', async (screenName, listText) => {
    await renderSettings(DEVICE_OPTIONS);

    await resetProgress();
    await pressButton('Go back');
    await pressButton(screenName);

    expect(screen.queryByText(listText)).toBeNull();
  });

  it('clears the memos without a restart', async () => {
    await renderSettings(DEVICE_OPTIONS);

    await resetProgress();
    await pressButton('Go back');
    await pressButton('Start new');
    await answerQuestion('correct');

    expect(getMemoField()).toHaveDisplayValue('');
  });

  it.each([
    { tableName: 'StudySet', buttonNames: ['Start new', 'Close'] },
    { tableName: 'MockExam', buttonNames: ['Mock exam', 'Start exam', 'Close', 'Go back'] },
  ])('discards the unfinished $tableName', async ({ tableName, buttonNames }) => {
    const { database } = await renderApp();
    for (const buttonName of [...buttonNames, 'Settings']) await pressButton(buttonName);
    expect(database.getRows(tableName)).toHaveLength(1);

    await resetProgress();
    await pressButton('Go back');

    expect(database.getRows(tableName)).toEqual([]);
    expect(queryButton(/^Resume/)).toBeNull();
  });

  it.each(['DELETE FROM ReviewState', 'DELETE FROM AnswerLog', 'COMMIT'])(
    'deletes nothing and shows an error when %s fails',
    async (failingSql) => {
      allowConsoleOutput(/Injected fault/);
      const { database } = await renderSettings(DEVICE_OPTIONS);
      const expectedTables = database.dumpTables();
      database.shouldFail = (sql) => sql.includes(failingSql);

      await resetProgress();
      await pressButton('Go back');

      expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn't save that/);
      expect(getStat('5 answers')).toBeOnTheScreen();
      expect(database.dumpTables()).toEqual(expectedTables);
    },
  );
});
