import { openURL } from 'expo-linking';
import { getLocales } from 'expo-localization';

import { createHermesRuntime } from './hermesRuntime';
import type { Services } from './services';
import { archiveSqliteFiles, openSqliteConnection } from '../database/sqliteConnection';

type DeviceServices = Pick<
  Services,
  | 'openDatabase'
  | 'archiveDatabase'
  | 'clock'
  | 'runtime'
  | 'random'
  | 'getDeviceLanguageCode'
  | 'openUrl'
>;

/** The services that are real in both entry points. */
export const deviceServices: DeviceServices = {
  openDatabase: openSqliteConnection,
  archiveDatabase: archiveSqliteFiles,
  clock: { getNow: () => new Date(), getMonotonicMs: () => performance.now() },
  runtime: createHermesRuntime(),
  random: Math.random,
  getDeviceLanguageCode: () => getLocales()[0].languageCode,
  openUrl: openURL,
};
