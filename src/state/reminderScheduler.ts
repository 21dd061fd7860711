import { reportFailure } from './actions/toast';
import { getStudySnapshot } from './selectors';
import type { NotificationBody } from './services/reminders';
import type { Stores } from './stores';
import { getReviewableQuestions } from '../utils/content/bank';
import { getMsUntilFire, listFireDays } from '../utils/reminderTime';
import { findReviewStates, getDueCount } from '../utils/study/reviewState';

/** Lets the screen render before the rebuild uses the JavaScript thread. */
const REBUILD_DELAY_MS = 100;
/** Longer than the time between two answers of one set. */
const ANSWER_DEBOUNCE_MS = 180_000;
/** A deferred rebuild runs at least this long before the next reminder fires. */
const FIRE_MARGIN_MS = 5000;

type ReminderScheduler = {
  requestRebuild: () => void;
  /** Requests one rebuild for a whole run of answers. */
  deferRebuild: () => void;
  /** Starts a requested rebuild without a timer, which would not fire in the background. */
  flushRebuild: () => Promise<void>;
  stopScheduler: () => void;
};

/** Runs one rebuild at a time. Requests made before a rebuild starts collapse into it. */
export function createReminderScheduler(stores: Stores): ReminderScheduler {
  let runningRebuild = Promise.resolve();
  let requestTimer: ReturnType<typeof setTimeout> | undefined;
  let debounceTimer: ReturnType<typeof setTimeout> | undefined;

  function requestRebuild(): void {
    requestTimer ??= setTimeout(flushRebuild, REBUILD_DELAY_MS);
  }

  function deferRebuild(): void {
    const { reminderEnabled, reminderTime } = stores.settings.getState();
    if (!reminderEnabled) return;
    const deadlineMs =
      getMsUntilFire(stores.services.clock.getNow(), reminderTime) - FIRE_MARGIN_MS;
    const delayMs = Math.max(REBUILD_DELAY_MS, Math.min(ANSWER_DEBOUNCE_MS, deadlineMs));
    clearTimeout(debounceTimer);
    debounceTimer = setTimeout(flushRebuild, delayMs);
  }

  async function flushRebuild(): Promise<void> {
    await runningRebuild;
    if (requestTimer === undefined && debounceTimer === undefined) return;
    clearTimers();
    runningRebuild = rebuildSchedule(stores);
  }

  function clearTimers(): void {
    clearTimeout(requestTimer);
    clearTimeout(debounceTimer);
    requestTimer = undefined;
    debounceTimer = undefined;
  }

  return { requestRebuild, deferRebuild, flushRebuild, stopScheduler: clearTimers };
}

async function rebuildSchedule(stores: Stores): Promise<void> {
  const { reminders } = stores.services;
  const { reminderEnabled, reminderTime } = stores.settings.getState();
  try {
    if (reminderEnabled) {
      await reminders.scheduleReminders(reminderTime, createBodies(stores, reminderTime));
    } else {
      await reminders.cancelReminders();
    }
  } catch (error) {
    reportFailure(stores, error, stores.i18n.t('reminder.failed'));
  }
}

function createBodies(stores: Stores, reminderTime: string): NotificationBody[] {
  const { t } = stores.i18n;
  const now = stores.services.clock.getNow();
  const { bank, reviewStates } = getStudySnapshot(stores, now);
  const states = findReviewStates(getReviewableQuestions(bank), reviewStates);
  return listFireDays(now, reminderTime).map((fireDay) => {
    const count = getDueCount(states, fireDay);
    return { fireDay, text: count > 0 ? t('reminder.body', { count }) : t('reminder.emptyBody') };
  });
}
