import { reportFailure } from './actions/toast';
import { getStudySnapshot } from './selectors';
import type { NotificationBody } from './services/reminders';
import type { Stores } from './stores';
import { getReviewableQuestions } from '../utils/content/bank';
import { listFireDays } from '../utils/reminderTime';
import { findReviewStates, getDueCount } from '../utils/study/reviewState';

/** Lets an answer's feedback render before the rebuild uses the JavaScript thread. */
const REBUILD_DELAY_MS = 100;

type ReminderScheduler = { requestRebuild: () => void; stopScheduler: () => void };

/** Runs one rebuild at a time. Requests made before a rebuild starts collapse into it. */
export function createReminderScheduler(stores: Stores): ReminderScheduler {
  let runningRebuild = Promise.resolve();
  let waitingTimer: ReturnType<typeof setTimeout> | undefined;

  function requestRebuild(): void {
    waitingTimer ??= setTimeout(async () => {
      await runningRebuild;
      waitingTimer = undefined;
      runningRebuild = rebuildSchedule(stores);
    }, REBUILD_DELAY_MS);
  }

  return { requestRebuild, stopScheduler: () => clearTimeout(waitingTimer) };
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
