import { getPersistentState, importFileText, openStores, type HeadlessApp } from './headlessApp';
import { startExam, submitExam, updateExamItem } from '../../src/state/actions/mockExam';
import { buyProduct } from '../../src/state/actions/purchases';
import { resetProgress } from '../../src/state/actions/studyData';
import { recordAnswer, startStudySet } from '../../src/state/actions/studySet';
import { createAnswerLog, createBackupText, SAMPLE_STUDY_DATA } from '../support/backupData';
import { allowConsoleOutput } from '../support/consoleGuard';
import { createTestDevice } from '../support/testDevice';

type Operation = (app: HeadlessApp) => Promise<unknown>;

const EXPECTED_ERROR_TOAST = {
  tone: 'error',
  text: "Couldn't save that. Check your phone's free space and try again.",
};

/** Differs from SAMPLE_STUDY_DATA in every table, and its log needs more than one INSERT. */
const IMPORTED_FILE_TEXT = createBackupText({
  examDate: '2028-02-20',
  streak: { current: 1, longest: 1, lastStudyDay: '2027-10-01' },
  reviewStates: SAMPLE_STUDY_DATA.reviewStates.slice(1),
  memos: SAMPLE_STUDY_DATA.memos.slice(1),
  bookmarks: SAMPLE_STUDY_DATA.bookmarks.slice(1),
  examResults: [...SAMPLE_STUDY_DATA.examResults, ...SAMPLE_STUDY_DATA.examResults],
  answerLog: createAnswerLog(1001),
});

/** Every table has a row. The set and the exam are unfinished, and the exam has two answers. */
async function createPopulatedApp(): Promise<HeadlessApp> {
  const device = await createTestDevice({ studyData: SAMPLE_STUDY_DATA });
  const stores = await openStores(device);
  await buyProduct(stores, 'unlock_all');
  await startStudySet(stores, { source: { type: 'review' } });
  await startExam(stores, 'short');
  await updateExamItem(stores, 0, { chosenIndex: 0 });
  await updateExamItem(stores, 1, { chosenIndex: 1 });
  return { device, stores };
}

async function runWithoutFault(runOperation: Operation) {
  const app = await createPopulatedApp();
  const { database } = app.device;
  const tablesBefore = database.dumpTables();
  database.statements = [];
  await runOperation(app);
  return { tablesBefore, tablesAfter: database.dumpTables(), statements: database.statements };
}

/** Returns one app per statement of `runOperation`, after a run in which that statement failed. */
async function failEachStatement(runOperation: Operation) {
  allowConsoleOutput(/Injected fault|no transaction is active/);
  const { statements } = await runWithoutFault(runOperation);
  const apps: HeadlessApp[] = [];
  for (const faultIndex of statements.keys()) {
    const app = await createPopulatedApp();
    const { database } = app.device;
    database.statements = [];
    database.shouldFail = () => database.statements.length === faultIndex + 1;
    await runOperation(app);
    apps.push(app);
  }
  return apps;
}

describe.each<[string, Operation]>([
  ['an answer', ({ stores }) => recordAnswer(stores, 0, 1)],
  ['an exam submission', ({ stores }) => submitExam(stores)],
  ['a reset', ({ stores }) => resetProgress(stores)],
  ['an import', (app) => importFileText(app, IMPORTED_FILE_TEXT)],
])('%s', (_description, runOperation) => {
  it('changes the database in one transaction', async () => {
    const { tablesBefore, tablesAfter, statements } = await runWithoutFault(runOperation);

    expect(tablesAfter).not.toEqual(tablesBefore);
    expect(statements.lastIndexOf('BEGIN')).toBe(0);
    expect(statements.indexOf('COMMIT')).toBe(statements.length - 1);
  });

  describe('with a fault at each statement in turn', () => {
    it('leaves the database unchanged', async () => {
      const { tablesBefore } = await runWithoutFault(runOperation);

      const apps = await failEachStatement(runOperation);

      for (const { device } of apps) expect(device.database.dumpTables()).toEqual(tablesBefore);
    });

    it('keeps the stores equal to the database', async () => {
      const apps = await failEachStatement(runOperation);

      for (const { device, stores } of apps) {
        expect(getPersistentState(stores)).toEqual(getPersistentState(await openStores(device)));
      }
    });

    it('shows an error toast', async () => {
      const apps = await failEachStatement(runOperation);

      for (const { stores } of apps) {
        expect(stores.toast.getState().toast).toEqual(EXPECTED_ERROR_TOAST);
      }
    });

    it('gives the fault-free result on a retry', async () => {
      const { tablesAfter } = await runWithoutFault(runOperation);
      const apps = await failEachStatement(runOperation);

      for (const app of apps) await runOperation(app);

      for (const { device } of apps) expect(device.database.dumpTables()).toEqual(tablesAfter);
    });
  });
});

describe('an import that fails with SQLITE_FULL', () => {
  it('leaves the database unchanged and shows an error toast', async () => {
    allowConsoleOutput(/disk is full|no transaction is active/);
    const app = await createPopulatedApp();
    const { database } = app.device;
    const expectedTables = database.dumpTables();
    // SQLite raises a limit below the current page count to that count.
    database.sqlite.exec('PRAGMA max_page_count = 1');

    await importFileText(app, IMPORTED_FILE_TEXT);

    expect(database.dumpTables()).toEqual(expectedTables);
    expect(app.stores.toast.getState().toast).toEqual(EXPECTED_ERROR_TOAST);
  });
});
