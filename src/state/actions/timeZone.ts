import type { Stores } from '../stores';

/** Reloads the app after a change of time zone, unless that would lose an unsaved memo. */
export async function applyTimeZone({ services, database, memos }: Stores): Promise<void> {
  if (!services.runtime.isTimeZoneStale()) return;
  // An empty read waits for the queued writes, such as a memo and the exam's elapsed time.
  await database.runReads(async () => {});
  if (memos.getState().drafts.size === 0) await services.runtime.reloadApp();
}
