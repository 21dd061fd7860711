import { reportFailure } from './toast';
import type { Transaction } from '../database/database';
import type { Stores } from '../stores';

/**
 * Every write passes through here. On failure nothing changes, and the user is told.
 * Resolves to whether a change was published.
 */
export async function commitChange(stores: Stores, transaction: Transaction): Promise<boolean> {
  try {
    return await stores.database.runTransaction(transaction);
  } catch (error) {
    reportFailure(stores, error, stores.i18n.t('errors.saveFailed'));
    return false;
  }
}
