import { allowConsoleOutput } from '../support/consoleGuard';
import { pressButton } from '../support/interactions';
import { launchApp, renderApp } from '../support/renderApp';
import { createReviewStates, getHeading, getStat } from '../support/studyLoop';
import type { TestDatabase } from '../support/TestDatabase';
import { createTestDevice } from '../support/testDevice';

const studyData = { reviewStates: createReviewStates(1, 3) };

function readFileContent(database: TestDatabase) {
  return Buffer.from(database.sqlite.export()).toString('latin1');
}

describe('a database that cannot be opened', () => {
  async function renderOpenFailure() {
    allowConsoleOutput(/unable to open database file/);
    const device = await createTestDevice({ studyData });
    const openDatabase = jest
      .fn(async () => device.database.openConnection())
      .mockRejectedValueOnce(new Error('unable to open database file'));
    await launchApp(device, { services: { openDatabase } });
  }

  it('gets a screen that says so', async () => {
    await renderOpenFailure();

    expect(getHeading("Can't open your study data")).toBeOnTheScreen();
  });

  it('opens with its data on "Try again" once the fault has cleared', async () => {
    await renderOpenFailure();

    await pressButton('Try again');

    expect(getStat('3/300 reached')).toBeOnTheScreen();
  });

  it('is only read by the launch and a retry when the file is corrupt', async () => {
    allowConsoleOutput(/file is not a database/);
    const databaseBytes = Buffer.from('Not a SQLite file. '.repeat(500));
    const { database } = await renderApp({ databaseBytes });

    await pressButton('Try again');

    expect(getHeading('Your study data is damaged')).toBeOnTheScreen();
    expect(database.statements).toEqual(['PRAGMA user_version', 'PRAGMA user_version']);
  });

  it('is created on "Try again" after the first migration failed', async () => {
    allowConsoleOutput(/Injected fault/);
    const device = await createTestDevice();
    device.database.shouldFail = (sql) => sql.startsWith('PRAGMA user_version =');
    await launchApp(device);
    device.database.shouldFail = () => false;

    await pressButton('Try again');

    expect(getStat('0/300 reached')).toBeOnTheScreen();
  });
});

describe('a database from a newer version', () => {
  async function createNewerDevice() {
    allowConsoleOutput(/user_version must be at most \d+, received 99/);
    const device = await createTestDevice({ studyData });
    const [versionRow] = device.database.selectRows('PRAGMA user_version');
    device.database.sqlite.exec('PRAGMA user_version = 99');
    return { device, supportedVersion: versionRow?.user_version };
  }

  it('gets a screen that asks for an update', async () => {
    const { device } = await createNewerDevice();

    await launchApp(device);

    expect(getHeading('Please update Kamosu')).toBeOnTheScreen();
  });

  it('is left unchanged by the launch and a retry', async () => {
    const { device } = await createNewerDevice();
    const initialContent = readFileContent(device.database);

    await launchApp(device);
    await pressButton('Try again');

    expect(readFileContent(device.database)).toBe(initialContent);
  });

  it('opens with its data on "Try again" once its version is supported', async () => {
    const { device, supportedVersion } = await createNewerDevice();
    await launchApp(device);
    device.database.sqlite.exec(`PRAGMA user_version = ${supportedVersion}`);

    await pressButton('Try again');

    expect(getStat('3/300 reached')).toBeOnTheScreen();
  });
});
