import { reportFailure } from './toast';
import type { Transaction } from '../database/database';
import type { Stores } from '../stores';

/** Every write passes through here. On failure nothing changes, and the user is told. */
export async function commitChange(stores: Stores, transaction: Transaction): Promise<boolean> {
  try {
    await stores.database.runTransaction(transaction);
    return true;
  } catch (error) {
    reportFailure(stores, error, stores.i18n.t('errors.saveFailed'));
    return false;
  }
}
