import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';

import type { Runtime } from './services';

/** Hermes caches the time zone, and React Native never resets the cache. Call this at launch. */
export function createHermesRuntime(): Runtime {
  const launchTimeZone = getCalendars()[0].timeZone;
  return {
    isTimeZoneStale: () => getCalendars()[0].timeZone !== launchTimeZone,
    reloadApp: () => reloadAppAsync('Time zone changed'),
  };
}
