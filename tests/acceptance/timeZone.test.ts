import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';

import { createHermesRuntime } from '../../src/state/services/hermesRuntime';
import { createNotificationReminders } from '../../src/state/services/notificationReminders';
import { allowConsoleOutput } from '../support/consoleGuard';
import { answerQuestion, pressButton } from '../support/interactions';
import { listPendingRequests } from '../support/nativeNotifications';
import {
  advanceTime,
  emitAppState,
  renderApp,
  restartApp,
  setAppState,
} from '../support/renderApp';
import { enableReminder, returnToForeground } from '../support/serviceInteractions';
import { typeMemo } from '../support/studyLoop';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));
jest.mock(
  'expo-notifications',
  () => jest.requireActual('../support/nativeNotifications').notificationsModule,
);

/** As on Hermes, `Date` keeps the previous zone until the runtime is reloaded. */
function setDeviceTimeZone(timeZone: string) {
  (getCalendars as jest.Mock).mockReturnValue([{ timeZone }]);
}

function createOverrides() {
  return { services: { runtime: createHermesRuntime(), reminders: createNotificationReminders() } };
}

async function renderAppInTokyo() {
  setDeviceTimeZone('Asia/Tokyo');
  const device = await renderApp(createOverrides());
  jest.mocked(reloadAppAsync).mockImplementation(async () => {
    device.database.killConnection();
    setTimeZone(getCalendars()[0].timeZone!);
  });
  return device;
}

async function renderTypedMemo() {
  const device = await renderAppInTokyo();
  await pressButton('Start new');
  await answerQuestion('correct');
  typeMemo('機内のメモ');
  return device;
}

async function resumeAppInLondon() {
  setDeviceTimeZone('Europe/London');
  await returnToForeground();
}

describe('travel from Tokyo to London without a restart', () => {
  it('moves a 20:00 reminder to 20:00 London time, with one reload', async () => {
    const device = await renderAppInTokyo();
    await enableReminder();

    await resumeAppInLondon();
    await restartApp(device, createOverrides());
    await returnToForeground();

    expect(listPendingRequests()).toHaveLength(30);
    expect(listPendingRequests()[0]?.date).toEqual(new Date('2027-10-10T20:00+01:00'));
    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  });

  it('waits for the write of a typed memo before the reload', async () => {
    const { database } = await renderTypedMemo();
    setDeviceTimeZone('Europe/London');

    await emitAppState('background', 'active');

    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
    expect(database.getRows('Memo')).toMatchObject([{ text: '機内のメモ' }]);
  });

  it('postpones the reload until a memo that failed to save is stored', async () => {
    allowConsoleOutput(/Injected fault/);
    const { database } = await renderTypedMemo();
    database.shouldFail = (sql) => sql.includes('INTO Memo');
    await resumeAppInLondon();
    await setAppState('background');
    database.shouldFail = () => false;

    await setAppState('active');

    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
    expect(database.getRows('Memo')).toMatchObject([{ text: '機内のメモ' }]);
  });

  it("stores an exam's elapsed time before the reload", async () => {
    const { database } = await renderAppInTokyo();
    await pressButton('Mock exam');
    await pressButton(/^Start/);
    await advanceTime(3000);

    await resumeAppInLondon();

    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
    expect(database.getRows('MockExam')[0]?.elapsedMs).toBeGreaterThanOrEqual(3000);
  });
});

describe('a zone change during a set', () => {
  it('reloads only once the user is back on Home', async () => {
    await renderTypedMemo();
    setDeviceTimeZone('Europe/London');
    await advanceTime(120_000);
    expect(reloadAppAsync).not.toHaveBeenCalled();

    await pressButton('Close');

    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  });
});
