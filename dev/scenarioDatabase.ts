import { Platform } from 'react-native';

import { createSampleHistory, createSampleMemos } from './sampleHistory';
import type { Scenario } from './scenario';
import { loadBank } from '../src/state/bank';
import type { SqlConnection } from '../src/state/database/connection';
import { selectMemos } from '../src/state/database/memos';
import {
  migrateDatabase,
  NewerDatabaseError,
} from '../src/state/database/migrations/migrateDatabase';
import { selectStreak } from '../src/state/database/streak';
import { writeStudyData } from '../src/state/database/studyData';
import { bundledContent } from '../src/state/services/bundledContent';
import { deviceServices } from '../src/state/services/deviceServices';
import { createFreeBank } from '../src/utils/content/bank';
import { getSupportedLanguage } from '../src/utils/language';
import { getLocalDay } from '../src/utils/localDay';

/** Opens the real database, with the scenario's sample data and fault. */
export async function openScenarioDatabase(scenario: Scenario): Promise<SqlConnection> {
  if (scenario.databaseFault === 'open') throw new Error('Injected fault: databaseFault=open');
  if (scenario.databaseFault === 'newer') throw new NewerDatabaseError(999);
  if (scenario.databaseFault === 'damaged')
    throw new Error('Injected fault: file is not a database');

  const connection = await deviceServices.openDatabase();
  // In a browser, SQLite accepts the app's WAL journal mode only under an exclusive lock.
  if (Platform.OS === 'web') await connection.execAsync('PRAGMA locking_mode = EXCLUSIVE');
  if (scenario.sampleAnswerCount > 0 || scenario.sampleMemoCount > 0) {
    await writeSampleDataIfEmpty(connection, scenario);
  }
  if (scenario.databaseFault === 'write' || scenario.databaseFault === 'purchase') {
    const tableName = scenario.databaseFault === 'write' ? 'AnswerLog' : 'Entitlement';
    await migrateDatabase(connection);
    await connection.execAsync(
      `CREATE TEMP TRIGGER InjectedFault BEFORE INSERT ON ${tableName}
       BEGIN SELECT RAISE(ABORT, 'Injected fault: databaseFault=${scenario.databaseFault}'); END`,
    );
  }
  if (scenario.databaseFault === 'hang') {
    await migrateDatabase(connection);
    return { ...connection, withTransactionAsync: () => new Promise(() => {}) };
  }
  return connection;
}

export async function archiveScenarioDatabase(scenario: Scenario): Promise<void> {
  if (scenario.databaseFault === 'damaged') scenario.databaseFault = undefined;
  else await deviceServices.archiveDatabase();
}

async function writeSampleDataIfEmpty(
  connection: SqlConnection,
  scenario: Scenario,
): Promise<void> {
  await migrateDatabase(connection);
  if ((await selectStreak(connection)) || (await selectMemos(connection)).length > 0) return;

  const language = getSupportedLanguage(deviceServices.getDeviceLanguageCode());
  const fullBank = loadBank(bundledContent);
  const bank = scenario.ownedProductId ? fullBank : createFreeBank(fullBank);
  const today = getLocalDay(deviceServices.clock.getNow());
  const studyData = {
    ...createSampleHistory(bank, scenario.sampleAnswerCount, today),
    memos: createSampleMemos(bank, scenario.sampleMemoCount, language, today),
  };
  await connection.withTransactionAsync(() => writeStudyData(connection, studyData));
}
