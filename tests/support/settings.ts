import { pressButton } from './interactions';
import { renderApp } from './renderApp';
import type { DeviceOptions } from './testDevice';

export async function renderSettings(options: DeviceOptions = {}) {
  const device = await renderApp(options);
  await pressButton('Settings');
  return device;
}

/** Starts and ends on Settings. */
export async function resetProgress() {
  await pressButton('Reset progress');
  await pressButton('Reset');
}

/** Imports `backupFiles.pickedFile`. Starts and ends on Settings. */
export async function importPickedFile() {
  await pressButton('Load a backup');
  await pressButton('Replace');
}
