import { commitChange } from './commitChange';
import { getTimeLimitMs } from '../../utils/exam/mockExam';
import { updateElapsedTime } from '../database/mockExam';
import type { Stores } from '../stores';

const TICK_INTERVAL_MS = 1000;
/** The maximum `elapsedMs` lost in a crash. */
const SAVE_INTERVAL_MS = 5000;

/**
 * Counts exam time until the returned function is called. The count runs in memory, so that a
 * slow or failed write cannot stop it.
 */
export function runExamTimer(stores: Stores): () => void {
  const { clock } = stores.services;
  const startedAtMs = clock.getMonotonicMs() - stores.exam.getState().elapsedMs;

  function publishElapsedTime(): void {
    const { exam } = stores.exam.getState();
    if (!exam) return;
    const elapsedMs = Math.round(clock.getMonotonicMs() - startedAtMs);
    stores.exam.setState({ elapsedMs: Math.min(elapsedMs, getTimeLimitMs(exam.type)) });
  }

  function saveElapsedTime(): void {
    void commitChange(stores, async (connection) => {
      await updateElapsedTime(connection, stores.exam.getState().elapsedMs);
      return null;
    });
  }

  const tickTimer = setInterval(publishElapsedTime, TICK_INTERVAL_MS);
  const saveTimer = setInterval(saveElapsedTime, SAVE_INTERVAL_MS);
  return () => {
    clearInterval(tickTimer);
    clearInterval(saveTimer);
    publishElapsedTime();
    saveElapsedTime();
  };
}
