import type { SqlConnection } from './connection';
import { replaceAllRows, selectRows, type Table } from './table';
import type { Entitlement } from '../../utils/entitlements';

const table: Table<Entitlement> = {
  name: 'Entitlement',
  columns: {
    productId: 'scalar',
    unlockAll: 'boolean',
    noAds: 'boolean',
    transactionId: 'scalar',
    verifiedAt: 'scalar',
    omissionCount: 'scalar',
    firstOmittedAt: 'scalar',
  },
};

export function selectEntitlements(connection: SqlConnection): Promise<Entitlement[]> {
  return selectRows(connection, table);
}

export function replaceEntitlements(
  connection: SqlConnection,
  entitlements: Entitlement[],
): Promise<void> {
  return replaceAllRows(connection, table, entitlements);
}
