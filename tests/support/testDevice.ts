import { FakeBackupFiles } from './FakeBackupFiles';
import { getTestContent } from './testContent';
import { TODAY } from './testData';
import { createTestDatabase } from './TestDatabase';
import { FakeBilling } from '../../dev/FakeBilling';
import { FakeReminders } from '../../dev/FakeReminders';
import { createSeededRandom } from '../../dev/seededRandom';
import { migrateDatabase } from '../../src/state/database/migrations/migrateDatabase';
import { writeStudyData } from '../../src/state/database/studyData';
import type { Services } from '../../src/state/services/services';
import type { ProductId } from '../../src/utils/entitlements';
import { EMPTY_STUDY_DATA, type StudyData } from '../../src/utils/study/studyData';

export type DeviceOptions = {
  /** Stored before the app starts. */
  studyData?: Partial<StudyData>;
  databaseBytes?: Uint8Array;
  ownedProductId?: ProductId;
  languageCode?: string;
  problemReports?: Services['problemReports'];
  /** A local date and time. By default 09:00 on TODAY. */
  now?: string;
};

export type TestDevice = Awaited<ReturnType<typeof createTestDevice>>;

/** Everything that outlives an app restart. Its clock is Jest's fake one. */
export async function createTestDevice(options: DeviceOptions = {}) {
  const database = await createTestDatabase(options.databaseBytes);
  jest.useFakeTimers({ now: new Date(options.now ?? `${TODAY}T09:00`) });
  if (options.studyData) {
    const connection = database.openConnection();
    await migrateDatabase(connection);
    await writeStudyData(connection, { ...EMPTY_STUDY_DATA, ...options.studyData });
  }
  return {
    database,
    archivedDatabaseCount: 0,
    billing: new FakeBilling({ ownedProductId: options.ownedProductId }),
    reminders: new FakeReminders(),
    backupFiles: new FakeBackupFiles(),
    problemReports: options.problemReports ?? { openDraft: async () => {} },
    openSystemSettings: jest.fn(async () => {}),
    openUrl: jest.fn(async () => {}),
    languageCode: options.languageCode ?? 'en',
    random: createSeededRandom(7),
  };
}

export function createServices(device: TestDevice): Services {
  return {
    content: getTestContent(),
    openDatabase: async () => device.database.openConnection(),
    archiveDatabase: async () => {
      device.archivedDatabaseCount += 1;
      device.database = await createTestDatabase();
    },
    runtime: { isTimeZoneStale: () => false, reloadApp: async () => {} },
    clock: { getNow: () => new Date(), getMonotonicMs: () => performance.now() },
    random: device.random,
    getDeviceLanguageCode: () => device.languageCode,
    billing: device.billing,
    reminders: device.reminders,
    backupFiles: device.backupFiles,
    problemReports: device.problemReports,
    openSystemSettings: device.openSystemSettings,
    openUrl: device.openUrl,
  };
}
