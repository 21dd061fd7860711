import type { SqlConnection } from './connection';
import { replaceAllRows, selectRows, type Table } from './table';
import type { PendingPurchase } from '../../utils/ownership';

const table: Table<PendingPurchase> = {
  name: 'PendingPurchase',
  columns: { productId: 'scalar', startedAt: 'scalar' },
};

export function selectPendingPurchases(connection: SqlConnection): Promise<PendingPurchase[]> {
  return selectRows(connection, table);
}

export function replacePendingPurchases(
  connection: SqlConnection,
  pendingPurchases: PendingPurchase[],
): Promise<void> {
  return replaceAllRows(connection, table, pendingPurchases);
}
