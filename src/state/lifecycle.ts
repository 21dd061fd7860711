import { AppState } from 'react-native';

import { verifyOwnership, watchPurchases } from './actions/entitlements';
import { retryFailedMemos } from './actions/memos';
import { refreshReminderPermission } from './actions/reminderPermission';
import { applyLanguage } from './actions/settings';
import { applyTimeZone } from './actions/timeZone';
import { createReminderScheduler } from './reminderScheduler';
import type { Stores } from './stores';
import { getLocalDay, getMsUntilMidnight } from '../utils/localDay';

/** Bounds how long a clock change can go unnoticed while the app is open. */
const MAX_DAY_CHECK_INTERVAL_MS = 60_000;

/** Keeps the stores in step with the clock, the app store and the system. Returns the cleanup. */
export function startLifecycle(stores: Stores): () => void {
  const { requestRebuild, deferRebuild, flushRebuild, stopScheduler } =
    createReminderScheduler(stores);
  let dayTimer: ReturnType<typeof setTimeout> | undefined;

  function refreshToday(): void {
    const now = stores.services.clock.getNow();
    stores.calendar.setState({ today: getLocalDay(now) });
    clearTimeout(dayTimer);
    dayTimer = setTimeout(
      refreshToday,
      Math.min(getMsUntilMidnight(now), MAX_DAY_CHECK_INTERVAL_MS),
    );
  }

  function refreshExternalState(): void {
    refreshToday();
    applyLanguage(stores);
    requestRebuild();
    applyTimeZone(stores).catch(console.error);
    stores.services.reminders.dismissReminders().catch(console.error);
    refreshReminderPermission(stores).catch(console.error);
    void verifyOwnership(stores);
  }

  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    retryFailedMemos(stores);
    if (appState === 'active') refreshExternalState();
    else void flushRebuild();
  });
  const unsubscribeFunctions = [
    watchPurchases(stores),
    stores.progress.subscribe(deferRebuild),
    stores.entitlements.subscribe(requestRebuild),
    // A reset and an import also write the settings, so their rebuild is not deferred.
    stores.settings.subscribe(requestRebuild),
  ];
  refreshExternalState();

  return () => {
    appStateSubscription.remove();
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    clearTimeout(dayTimer);
    stopScheduler();
  };
}
