import { screen } from '@testing-library/react-native';

import {
  createAnswerLog,
  createBackupText,
  createLoggedAnswer,
  SAMPLE_STUDY_DATA,
} from '../support/backupData';
import { allowConsoleOutput } from '../support/consoleGuard';
import { getButton, pressButton, queryButton } from '../support/interactions';
import { renderSettings } from '../support/settings';

function renderSettingsWith120Answers() {
  const studyData = { ...SAMPLE_STUDY_DATA, answerLog: createAnswerLog(120) };
  return renderSettings({ studyData });
}

describe('Load a backup', () => {
  it.each([
    {
      description: 'an empty file',
      fileText: '',
      expectedMessage: 'The file is empty.',
    },
    {
      description: 'a truncated file',
      fileText: createBackupText().slice(0, -100),
      expectedMessage: /^The file is cut short or damaged/,
    },
    {
      description: 'a foreign file',
      fileText: '{"decks":[]}',
      expectedMessage: /^The file isn't a Kamosu backup/,
    },
    {
      description: 'a newer format',
      fileText: createBackupText({ formatVersion: 3 }),
      expectedMessage: /^The backup comes from a newer version of Kamosu/,
    },
    {
      description: 'an out-of-range value in the last row',
      fileText: createBackupText({
        answerLog: [...createAnswerLog(1500), createLoggedAnswer('c1-001', { chosenIndex: 4 })],
      }),
      expectedMessage: /^Something is missing or wrong in the backup's answers\. Try/,
    },
    {
      description: 'an invalid value in a part that has no name of its own',
      fileText: createBackupText({ createdAt: 'yesterday' }),
      expectedMessage: /^Something is missing or wrong in the backup's study data\. Try/,
    },
  ])('names the cause for $description and keeps the data', async (testCase) => {
    const { backupFiles, database } = await renderSettingsWith120Answers();
    const expectedTables = database.dumpTables();
    backupFiles.setPickedText(testCase.fileText);

    await pressButton('Load a backup');

    expect(screen.getByText(testCase.expectedMessage)).toBeOnTheScreen();
    expect(queryButton('Replace')).toBeNull();
    expect(database.getRows('AnswerLog')).toHaveLength(120);
    expect(database.dumpTables()).toEqual(expectedTables);
  });

  it('rejects a file over 50 MB without reading it', async () => {
    const { backupFiles } = await renderSettingsWith120Answers();
    const readBytes = jest.fn(async () => Buffer.from(createBackupText()));
    backupFiles.pickedFile = { byteCount: 50_000_001, readBytes };

    await pressButton('Load a backup');

    expect(screen.getByText(/^The file is larger than 50 MB/)).toBeOnTheScreen();
    expect(readBytes).not.toHaveBeenCalled();
  });

  it('accepts a file of exactly 50 MB', async () => {
    const { backupFiles } = await renderSettingsWith120Answers();
    backupFiles.pickedFile = {
      byteCount: 50_000_000,
      readBytes: async () => Buffer.from(createBackupText()),
    };

    await pressButton('Load a backup');

    expect(getButton('Replace')).toBeOnTheScreen();
  });

  it('names the cause when the file cannot be read', async () => {
    allowConsoleOutput(/readBytes failed/);
    const { backupFiles } = await renderSettingsWith120Answers();
    const readBytes = () => Promise.reject(new Error('readBytes failed'));
    backupFiles.pickedFile = { byteCount: 2000, readBytes };

    await pressButton('Load a backup');

    expect(screen.getByText(/^The file couldn't be read/)).toBeOnTheScreen();
  });

  it('shows no dialog when the picker is cancelled', async () => {
    await renderSettingsWith120Answers();

    await pressButton('Load a backup');

    expect(screen.queryByText("Can't load this file")).toBeNull();
    expect(queryButton('Replace')).toBeNull();
  });

  it('accepts a valid file after a rejected one', async () => {
    const { backupFiles } = await renderSettingsWith120Answers();
    backupFiles.setPickedText('');
    await pressButton('Load a backup');
    await pressButton('Close');
    backupFiles.setPickedText(createBackupText());

    await pressButton('Load a backup');

    expect(getButton('Replace')).toBeOnTheScreen();
  });
});
