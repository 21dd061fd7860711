import { screen } from '@testing-library/react-native';

import { createBackupText, SAMPLE_STUDY_DATA } from '../support/backupData';
import { allowConsoleOutput } from '../support/consoleGuard';
import { answerQuestion, getButton, pressButton, queryButton } from '../support/interactions';
import { launchApp, renderApp } from '../support/renderApp';
import { getStoredProductIds } from '../support/serviceInteractions';
import { getHeading, renderNewSet } from '../support/studyLoop';
import { createTestDevice } from '../support/testDevice';

const DAMAGED_TITLE = 'Your study data is damaged';
const PAGE_BYTE_COUNT = 4096;

const databaseBytes = Buffer.from('Not a SQLite file. '.repeat(500));

/** Returns a file of SAMPLE_STUDY_DATA in which the root page of `tableName` is overwritten. */
async function createCorruptFile(tableName: string) {
  const { database } = await createTestDevice({ studyData: SAMPLE_STUDY_DATA });
  const [table] = database.selectRows<{ rootpage: number }>(
    'SELECT rootpage FROM sqlite_schema WHERE name = ?',
    [tableName],
  );
  const endOffset = table!.rootpage * PAGE_BYTE_COUNT;
  return database.sqlite.export().fill(0xff, endOffset - PAGE_BYTE_COUNT, endOffset);
}

beforeEach(() => allowConsoleOutput(/file is not a database|malformed|SyntaxError/));

describe('recovery', () => {
  it('is offered for a corrupt page that the launch reads', async () => {
    await renderApp({ databaseBytes: await createCorruptFile('ReviewState') });

    expect(getHeading(DAMAGED_TITLE)).toBeOnTheScreen();
  });

  it('is offered for corruption that only a write finds', async () => {
    const { database } = await renderNewSet();
    database.sqlite.exec(
      `CREATE TRIGGER InjectedFault BEFORE INSERT ON AnswerLog
       BEGIN SELECT RAISE(ABORT, 'database disk image is malformed'); END`,
    );

    await answerQuestion('correct');

    expect(getHeading(DAMAGED_TITLE)).toBeOnTheScreen();
  });

  it('is offered for a row whose JSON is cut short', async () => {
    const device = await createTestDevice({ studyData: SAMPLE_STUDY_DATA });
    device.database.sqlite.exec(
      `PRAGMA ignore_check_constraints = ON; UPDATE ExamResult SET items = '[{"questionId"'`,
    );

    await launchApp(device);

    expect(getHeading(DAMAGED_TITLE)).toBeOnTheScreen();
  });

  it('is not offered for a full disk, which leaves the data intact', async () => {
    allowConsoleOutput(/disk is full/);
    const openDatabase = () => Promise.reject(new Error('database or disk is full'));

    await renderApp({ services: { openDatabase } });

    expect(getButton('Try again')).toBeOnTheScreen();
    expect(queryButton('Start over')).not.toBeOnTheScreen();
  });
});

describe('Start over', () => {
  async function startOver() {
    await pressButton('Start over');
    await pressButton('Start fresh');
  }

  it('archives the damaged file and opens Home', async () => {
    const device = await renderApp({ databaseBytes });

    await startOver();

    expect(device.archivedDatabaseCount).toBe(1);
    expect(getButton('Start new')).toBeOnTheScreen();
  });

  it('gets the purchase back from the store', async () => {
    const device = await renderApp({ databaseBytes, ownedProductId: 'unlock_all' });

    await startOver();

    expect(getStoredProductIds(device)).toEqual(['unlock_all']);
  });

  it('archives nothing on "Cancel"', async () => {
    const device = await renderApp({ databaseBytes });
    await pressButton('Start over');

    await pressButton('Cancel');

    expect(device.archivedDatabaseCount).toBe(0);
  });

  it('says that nothing was deleted when the file cannot be archived', async () => {
    allowConsoleOutput(/rename failed/);
    const archiveDatabase = () => Promise.reject(new Error('rename failed'));
    await renderApp({ databaseBytes, services: { archiveDatabase } });

    await startOver();

    expect(screen.getByText(/^Nothing has been deleted/)).toBeOnTheScreen();
  });
});

describe('Load a backup', () => {
  it('archives the damaged file and opens Home with the backup loaded', async () => {
    const device = await renderApp({ databaseBytes });
    device.backupFiles.setPickedText(createBackupText());

    await pressButton('Load a backup');
    await pressButton('Load');

    expect(device.archivedDatabaseCount).toBe(1);
    expect(device.database.getRows('AnswerLog')).toHaveLength(SAMPLE_STUDY_DATA.answerLog.length);
    expect(screen.getByRole('alert')).toHaveTextContent('Backup loaded');
  });

  it('names the cause and archives nothing for an invalid file', async () => {
    const device = await renderApp({ databaseBytes });
    device.backupFiles.setPickedText('');

    await pressButton('Load a backup');

    expect(screen.getByText('The file is empty.')).toBeOnTheScreen();
    expect(device.archivedDatabaseCount).toBe(0);
  });
});
