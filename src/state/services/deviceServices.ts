import { getLocales } from 'expo-localization';

import type { Services } from './services';
import { openSqliteConnection } from '../database/sqliteConnection';

type DeviceServices = Pick<Services, 'openDatabase' | 'clock' | 'random' | 'getDeviceLanguageCode'>;

/** The services that are real in both entry points. */
export const deviceServices: DeviceServices = {
  openDatabase: openSqliteConnection,
  clock: { getNow: () => new Date(), getMonotonicMs: () => performance.now() },
  random: Math.random,
  getDeviceLanguageCode: () => getLocales()[0].languageCode,
};
