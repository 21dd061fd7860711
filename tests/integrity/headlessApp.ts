import { exportBackup, importBackup, pickBackup } from '../../src/state/actions/backup';
import { createI18n } from '../../src/state/i18n';
import { createStores, type Stores } from '../../src/state/stores';
import { createServices, type TestDevice } from '../support/testDevice';

/** The app's state layer on a test device, with no screens. */
export type HeadlessApp = { device: TestDevice; stores: Stores };

export function openStores(device: TestDevice) {
  return createStores(createServices(device), createI18n('en'));
}

/** Returns the state of every store that is loaded from the database. */
export function getPersistentState(stores: Stores) {
  return {
    progress: stores.progress.getState(),
    studySet: stores.studySet.getState(),
    exam: stores.exam.getState(),
    memos: stores.memos.getState(),
    bookmarks: stores.bookmarks.getState(),
    entitlements: stores.entitlements.getState(),
    settings: stores.settings.getState(),
  };
}

export async function exportFileText({ device, stores }: HeadlessApp) {
  await exportBackup(stores, 'shareSheet', () => {});
  return device.backupFiles.sharedFiles.pop()!.fileText;
}

export async function importFileText({ device, stores }: HeadlessApp, fileText: string) {
  device.backupFiles.setPickedText(fileText);
  const result = await pickBackup(device.backupFiles);
  if (result?.status !== 'valid') {
    throw new Error(`fileText must be a valid backup, received ${JSON.stringify(result)}`);
  }
  await importBackup(stores, result.backup, () => {});
}
