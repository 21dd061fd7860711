import { getLocales } from 'expo-localization';
import { openDatabaseAsync } from 'expo-sqlite';

import type { Services } from './services';

type DeviceServices = Pick<Services, 'openDatabase' | 'clock' | 'random' | 'getDeviceLanguageCode'>;

/** The services that are real in both entry points. */
export const deviceServices: DeviceServices = {
  openDatabase: () => openDatabaseAsync('kamosu.db'),
  clock: { getNow: () => new Date(), getMonotonicMs: () => performance.now() },
  random: Math.random,
  getDeviceLanguageCode: () => getLocales()[0].languageCode,
};
