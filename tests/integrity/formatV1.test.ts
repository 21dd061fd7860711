import { EXPECTED_STUDY_DATA, EXPECTED_UNFINISHED_EXAM } from './formatV1Values';
import { importFileText, openStores } from './headlessApp';
import { readFixture } from './readFixture';
import { recordAnswer } from '../../src/state/actions/studySet';
import { selectMockExam } from '../../src/state/database/mockExam';
import { readStudyData } from '../../src/state/database/studyData';
import { getStudySnapshot } from '../../src/state/selectors';
import { bundledContent } from '../../src/state/services/bundledContent';
import type { Stores } from '../../src/state/stores';
import { parseBackup } from '../../src/utils/backup/backupFile';
import { getMasteryStatus } from '../../src/utils/study/mastery';
import { setTestContent } from '../support/testContent';
import { createTestDatabase } from '../support/TestDatabase';
import { createTestDevice } from '../support/testDevice';

setTestContent(bundledContent);

async function openDatabaseFixture() {
  return openStores(await createTestDevice({ databaseBytes: readFixture('database-v1.db') }));
}

function listMasteryStatuses(stores: Stores) {
  const snapshot = getStudySnapshot(stores, new Date());
  return ['c1-001', 'c1-002', 'c1-003'].map((id) => getMasteryStatus(id, snapshot));
}

describe('database-v1.db', () => {
  it('has user_version 1 and a row in each of its 10 tables', async () => {
    const database = await createTestDatabase(readFixture('database-v1.db'));

    const rowCounts = Object.values(database.dumpTables()).map((rows) => rows.length);

    expect(database.selectRows('PRAGMA user_version')).toEqual([{ user_version: 1 }]);
    expect(rowCounts).toHaveLength(10);
    expect(rowCounts).not.toContain(0);
  });

  it('opens with all study data', async () => {
    const stores = await openDatabaseFixture();

    expect(await stores.database.runReads(readStudyData)).toEqual(EXPECTED_STUDY_DATA);
  });

  it('opens with the mastery that its answers give', async () => {
    expect(listMasteryStatuses(await openDatabaseFixture())).toEqual(['known', 'weak', 'unseen']);
  });

  it('opens with its settings', async () => {
    const stores = await openDatabaseFixture();

    expect(stores.settings.getState()).toMatchObject({
      reminderEnabled: true,
      reminderTime: '07:30',
      notificationPermission: 'granted',
      examDate: '2027-11-28',
      language: 'ja',
      contentLanguage: 'app',
      isSetupDismissed: false,
      isFirstLessonOpened: false,
    });
  });

  it('opens with its entitlement', async () => {
    const stores = await openDatabaseFixture();

    expect(stores.entitlements.getState().entitlements).toEqual([
      {
        productId: 'unlock_all',
        unlockAll: true,
        noAds: false,
        transactionId: 'unlock_all-1',
        verifiedAt: '2027-10-08T23:01:00.000Z',
        omissionCount: 0,
        firstOmittedAt: null,
      },
    ]);
  });

  it('opens with its unfinished set', async () => {
    const stores = await openDatabaseFixture();

    expect(stores.studySet.getState().studySet).toEqual({
      source: { type: 'review' },
      isRetry: false,
      isFeedbackOpen: false,
      choiceOrder: [0, 1, 2, 3],
      questionIds: ['c1-002', 'c1-001', 'c1-044'],
      answers: [
        { questionId: 'c1-002', chosenIndex: 1, isCorrect: false, isFirstAttempt: false },
        { questionId: 'c1-001', chosenIndex: 2, isCorrect: true, isFirstAttempt: false },
      ],
    });
  });

  it('opens with its unfinished exam', async () => {
    const stores = await openDatabaseFixture();

    expect(await stores.database.runReads(selectMockExam)).toEqual({
      exam: EXPECTED_UNFINISHED_EXAM,
      elapsedMs: 42_000,
    });
  });

  it('accepts the next answer of its unfinished set', async () => {
    const stores = await openDatabaseFixture();

    await recordAnswer(stores, 2, 0);

    const { answerLog } = await stores.database.runReads(readStudyData);
    expect(answerLog.slice(6)).toMatchObject([{ questionId: 'c1-044', mode: 'review' }]);
  });
});

describe('backup-v1.json', () => {
  it('parses with its creation time', () => {
    const result = parseBackup(readFixture('backup-v1.json').toString());

    expect(result).toHaveProperty('backup.createdAt', '2027-10-09T23:30:00.000Z');
  });

  it('imports with the mastery that its answers give', async () => {
    const device = await createTestDevice();
    const stores = await openStores(device);

    await importFileText({ device, stores }, readFixture('backup-v1.json').toString());

    expect(listMasteryStatuses(stores)).toEqual(['known', 'weak', 'unseen']);
  });

  it('imports with all study data', async () => {
    const device = await createTestDevice();
    const stores = await openStores(device);

    await importFileText({ device, stores }, readFixture('backup-v1.json').toString());

    expect(await stores.database.runReads(readStudyData)).toEqual(EXPECTED_STUDY_DATA);
  });
});
