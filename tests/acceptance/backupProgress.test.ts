import { fireEvent, screen } from '@testing-library/react-native';

import type { SqlConnection } from '../../src/state/database/connection';
import { createAnswerLog, createBackupText } from '../support/backupData';
import { getButton, pressButton } from '../support/interactions';
import { advanceTime, launchApp, renderApp } from '../support/renderApp';
import { createTestDevice, type DeviceOptions } from '../support/testDevice';

const QUERY_LATENCY_MS = 10;
const MAX_SAMPLE_COUNT = 100;

function waitForLatency() {
  return new Promise((resolve) => setTimeout(resolve, QUERY_LATENCY_MS));
}

/** Opens Settings on a database whose queries each take QUERY_LATENCY_MS on the fake clock. */
async function renderSettingsWithLatency(options: DeviceOptions = {}) {
  const device = await createTestDevice(options);
  const connection = device.database.openConnection();
  const delayedConnection: SqlConnection = {
    ...connection,
    runAsync: (sql, values) => waitForLatency().then(() => connection.runAsync(sql, values)),
    getAllAsync: (sql, values) => waitForLatency().then(() => connection.getAllAsync(sql, values)),
  };
  await launchApp(device, { services: { openDatabase: async () => delayedConnection } });
  await pressButton('Settings');
  return device;
}

/** Advances the clock until the progress bar is removed. Returns the distinct values it showed. */
async function collectProgressPercents(name: string) {
  const percents = new Set<number>();
  for (let sampleCount = 0; sampleCount < MAX_SAMPLE_COUNT; sampleCount += 1) {
    const progressBar = screen.queryByRole('progressbar', { name });
    if (!progressBar) return [...percents];
    percents.add(progressBar.props['aria-valuenow']);
    await advanceTime(QUERY_LATENCY_MS);
  }
  throw new Error(`Progress bar "${name}" is still rendered after ${MAX_SAMPLE_COUNT} samples`);
}

describe('backup progress', () => {
  it('increases during a long export', async () => {
    await renderSettingsWithLatency({ studyData: { answerLog: createAnswerLog(15_000) } });

    fireEvent.press(getButton('Save a backup'));
    const percents = await collectProgressPercents('Preparing your backup');

    expect(percents.length).toBeGreaterThanOrEqual(3);
    expect(percents).toEqual([...percents].sort((first, second) => first - second));
  });

  it('increases during a long import', async () => {
    const { backupFiles } = await renderSettingsWithLatency();
    backupFiles.setPickedText(createBackupText({ answerLog: createAnswerLog(5000) }));
    await pressButton('Load a backup');

    fireEvent.press(getButton('Replace'));
    const percents = await collectProgressPercents('Loading your backup');

    expect(percents.length).toBeGreaterThanOrEqual(3);
    expect(percents).toEqual([...percents].sort((first, second) => first - second));
  });

  it('is a spinner while the picked file is being read', async () => {
    const { backupFiles } = await renderApp();
    backupFiles.pickedFile = { byteCount: 2000, readBytes: () => new Promise(() => {}) };
    await pressButton('Settings');

    await pressButton('Load a backup');

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });
});
