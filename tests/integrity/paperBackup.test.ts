import { exportFileText, importFileText, openStores } from './headlessApp';
import { verifyOwnership } from '../../src/state/actions/entitlements';
import {
  moveToExamItem,
  startExam,
  submitExam,
  updateExamItem,
} from '../../src/state/actions/mockExam';
import { resetProgress } from '../../src/state/actions/studyData';
import { getFullBank, getStudySnapshot } from '../../src/state/selectors';
import { calculateReviewForecast } from '../../src/utils/progress/progressStatistics';
import { getWrongIndex } from '../support/interactions';
import { getQuestion } from '../support/testContent';
import { TOMORROW } from '../support/testData';
import { createTestDevice } from '../support/testDevice';

async function openOwnedApp() {
  const device = await createTestDevice({ ownedProductId: 'unlock_all' });
  const stores = await openStores(device);
  await verifyOwnership(stores);
  return { device, stores };
}

/** Paper 2 is submitted with one flagged miss. Paper 1 is unfinished, with two questions viewed. */
async function openAppWithPapers() {
  const app = await openOwnedApp();
  await startExam(app.stores, 2);
  await updateExamItem(app.stores, 0, { chosenIndex: getWrongIndex(getQuestion('p2-c1-01')) });
  await updateExamItem(app.stores, 0, { isFlagged: true });
  await submitExam(app.stores);
  await startExam(app.stores, 1);
  await moveToExamItem(app.stores, 99);
  return app;
}

async function importPapersOnNewDevice() {
  const fileText = await exportFileText(await openAppWithPapers());
  const app = await openOwnedApp();
  await importFileText(app, fileText);
  return app.stores;
}

describe('a backup round trip', () => {
  it('keeps the result of a paper, with its flags', async () => {
    const stores = await importPapersOnNewDevice();

    expect(stores.exam.getState().results).toMatchObject([
      { paperId: 2, practicedCount: 0, flaggedQuestionIds: ['p2-c1-01'] },
    ]);
  });

  it('keeps the miss of a paper in the review forecast', async () => {
    const stores = await importPapersOnNewDevice();

    const forecast = calculateReviewForecast(getStudySnapshot(stores, new Date()));

    expect(forecast[1]).toEqual({ localDay: TOMORROW, count: 1 });
  });

  it('keeps the viewed questions of the unfinished paper', async () => {
    const stores = await importPapersOnNewDevice();

    await startExam(stores, 1);

    expect(await submitExam(stores)).toMatchObject({ paperId: 1, practicedCount: 2 });
  });

  it('accepts a retake from which an update removed a question', async () => {
    const { device, stores } = await openOwnedApp();
    await startExam(stores, 1);
    device.database.sqlite.run(
      `UPDATE MockExam
       SET previouslyViewedCount = 100, items = json_set(items, '$[0].questionId', 'removed')`,
    );
    const app = { device, stores: await openStores(device) };
    await submitExam(app.stores);

    await importFileText(app, await exportFileText(app));

    expect(app.stores.exam.getState().results).toMatchObject([{ practicedCount: 99 }]);
  });
});

describe('a reset', () => {
  it('withholds every paper again', async () => {
    const { stores } = await openAppWithPapers();
    expect(getFullBank(stores).paperQuestions).toHaveLength(100);

    await resetProgress(stores);

    expect(getFullBank(stores).paperQuestions).toEqual([]);
    expect(stores.exam.getState().viewedPaperQuestionIds).toEqual([]);
  });
});
