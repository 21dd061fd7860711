import { reportFailure } from './toast';
import type { Transaction } from '../database/database';
import type { Stores } from '../stores';

export type CommitResult = 'changed' | 'unchanged' | 'failed';

/** Every write passes through here. On failure nothing changes, and the user is told. */
export async function commitChange(
  stores: Stores,
  transaction: Transaction,
): Promise<CommitResult> {
  try {
    return await stores.database.runTransaction(transaction);
  } catch (error) {
    reportFailure(stores, error, stores.i18n.t('errors.saveFailed'));
    return 'failed';
  }
}
