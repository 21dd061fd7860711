import { VERSION_1_SQL } from './version1';
import { VERSION_2_SQL } from './version2';
import type { SqlConnection } from '../connection';

/** Entry N upgrades `user_version` N to N + 1. Append only: a released entry never changes. */
const MIGRATIONS: readonly string[] = [VERSION_1_SQL, VERSION_2_SQL];

export class NewerDatabaseError extends Error {
  constructor(storedVersion: number) {
    super(`user_version must be at most ${MIGRATIONS.length}, received ${storedVersion}`);
  }
}

export async function migrateDatabase(connection: SqlConnection): Promise<void> {
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new NewerDatabaseError(version);
  if (version === MIGRATIONS.length) return;

  await connection.withTransactionAsync(async () => {
    for (const migration of MIGRATIONS.slice(version)) await connection.execAsync(migration);
    await connection.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
