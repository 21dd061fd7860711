import { importFileText, openStores } from './headlessApp';
import { readFixture } from './readFixture';
import { readStudyData } from '../../src/state/database/studyData';
import { bundledContent } from '../../src/state/services/bundledContent';
import { setTestContent } from '../support/testContent';
import { createTestDatabase } from '../support/TestDatabase';
import { createTestDevice } from '../support/testDevice';

setTestContent(bundledContent);

const backupText = readFixture('backup-v2.json').toString();
// The backup was exported from the database, so its JSON is the expected study data of both.
const { format, formatVersion, createdAt, ...expectedStudyData } = JSON.parse(backupText);

async function openDatabaseFixture() {
  return openStores(await createTestDevice({ databaseBytes: readFixture('database-v2.db') }));
}

describe('database-v2.db', () => {
  it('has user_version 2', async () => {
    const database = await createTestDatabase(readFixture('database-v2.db'));

    expect(database.selectRows('PRAGMA user_version')).toEqual([{ user_version: 2 }]);
  });

  it('has a row in each of its 12 tables', async () => {
    const database = await createTestDatabase(readFixture('database-v2.db'));

    const hasRows = Object.values(database.dumpTables()).map((rows) => rows.length > 0);

    expect(hasRows).toEqual(Array(12).fill(true));
  });

  it('opens with all study data', async () => {
    const stores = await openDatabaseFixture();

    expect(await stores.database.runReads(readStudyData)).toEqual(expectedStudyData);
  });

  it('opens with its settings', async () => {
    const stores = await openDatabaseFixture();

    expect(stores.settings.getState()).toMatchObject({
      reminderEnabled: true,
      reminderTime: '07:30',
      notificationPermission: 'granted',
      examDate: '2027-11-28',
      language: 'en',
      contentLanguage: 'mixed',
      isSetupDismissed: true,
      isFirstLessonOpened: true,
    });
  });

  it('opens with its omitted entitlement and its pending purchase', async () => {
    const stores = await openDatabaseFixture();

    expect(stores.entitlements.getState()).toMatchObject({
      entitlements: [
        {
          productId: 'unlock_all',
          transactionId: 'unlock_all-1',
          omissionCount: 1,
          firstOmittedAt: '2027-10-09T23:00:00.000Z',
        },
      ],
      pendingPurchases: [{ productId: 'unlock_all_no_ads', startedAt: '2027-10-09T23:00:00.000Z' }],
    });
  });

  it('opens with its retry set on the feedback of "I don\'t know"', async () => {
    const stores = await openDatabaseFixture();

    expect(stores.studySet.getState().studySet).toMatchObject({
      source: { type: 'lesson', chapterId: 2, lessonId: 'miso-types' },
      questionIds: ['c2-001', 'c2-002'],
      answers: [
        { chosenIndex: 1, isCorrect: true },
        { chosenIndex: null, isCorrect: false },
      ],
      isFeedbackOpen: true,
      isRetry: true,
      choiceOrder: [2, 1, 3, 0],
    });
  });

  it('opens with its unfinished paper', async () => {
    const stores = await openDatabaseFixture();

    const { exam, elapsedMs } = stores.exam.getState();

    expect(elapsedMs).toBe(42_000);
    expect(exam).toMatchObject({ paperId: 2, currentIndex: 1, previouslyViewedCount: 2 });
    expect(exam?.items[1]).toMatchObject({
      questionId: 'p2-c1-02',
      chosenIndex: 0,
      answerTime: { answeredAt: '2027-10-09T23:00:00.000Z', localDay: '2027-10-10' },
    });
  });
});

describe('backup-v2.json', () => {
  it('has the header of version 2', () => {
    expect([format, formatVersion, createdAt]).toEqual([
      'kamosu-backup',
      2,
      '2027-10-09T23:00:00.000Z',
    ]);
  });

  it('imports with all study data', async () => {
    const device = await createTestDevice();
    const stores = await openStores(device);

    await importFileText({ device, stores }, backupText);

    expect(await stores.database.runReads(readStudyData)).toEqual(expectedStudyData);
  });
});
