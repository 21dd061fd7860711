import { exportFileText, importFileText, openStores, type HeadlessApp } from './headlessApp';
import { assertUnlocked, getExamQuestionIds, getUnansweredIds } from './modelInvariants';
import { EMPTY_MODEL_DATA, isPaidQuestion, type ModelAnswer, type StudyModel } from './StudyModel';
import { addBookmark as addAppBookmark } from '../../src/state/actions/bookmarks';
import { startExam, submitExam, updateExamItem } from '../../src/state/actions/mockExam';
import { buyProduct } from '../../src/state/actions/purchases';
import { resetProgress } from '../../src/state/actions/studyData';
import { recordAnswer, startStudySet } from '../../src/state/actions/studySet';
import { startLifecycle } from '../../src/state/lifecycle';
import type { ProductId } from '../../src/utils/entitlements';
import type { ExamType } from '../../src/utils/exam/mockExam';
import type { StudySource } from '../../src/utils/study/studySource';
import { getQuestion } from '../support/testContent';
import type { TestDevice } from '../support/testDevice';

const HOUR_MS = 3_600_000;
/** The app reads the local day at least this often. */
const DAY_CHECK_INTERVAL_MS = 60_000;

export type RunningApp = HeadlessApp & { stopLifecycle: () => void };

/** Each command applies one user or system event to both `app` and `model`. */
export type CommandContext = {
  model: StudyModel;
  app: RunningApp;
  recordCoverage: (caseName: string) => void;
};

export async function launchHeadlessApp(device: TestDevice): Promise<RunningApp> {
  const stores = await openStores(device);
  const stopLifecycle = startLifecycle(stores);
  await jest.advanceTimersByTimeAsync(0);
  return { device, stores, stopLifecycle };
}

function getChosenIndex({ questionId, isCorrect }: ModelAnswer) {
  return (getQuestion(questionId).correctIndex + (isCorrect ? 0 : 1)) % 4;
}

export async function startSet(context: CommandContext, source: StudySource, outcomes: boolean[]) {
  const { model, app } = context;
  if ((await startStudySet(app.stores, { source })) === 'changed') {
    assertUnlocked(model, getUnansweredIds(app.stores));
    model.queue = getUnansweredIds(app.stores).map((questionId) => ({
      questionId,
      isRepeat: false,
    }));
  }
  await answerQuestions(context, outcomes);
}

/** Answers one question per entry of `outcomes`, until the set ends. `true` is a correct answer. */
export async function answerQuestions(context: CommandContext, outcomes: boolean[]) {
  const { model, app, recordCoverage } = context;
  for (const isCorrect of outcomes) {
    const [queueEntry] = model.queue;
    if (!queueEntry || model.isLocked(queueEntry.questionId)) return;
    model.queue.shift();
    const { questionId, isRepeat } = queueEntry;
    const queueIndex = app.stores.studySet.getState().studySet!.answers.length;
    await recordAnswer(app.stores, queueIndex, getChosenIndex({ questionId, isCorrect }));
    model.appendAnswers([model.addCurrentTime({ questionId, isCorrect })]);
    if (!isCorrect && !isRepeat) model.queue.push({ questionId, isRepeat: true });
    if (isPaidQuestion(questionId)) recordCoverage('answer to a paid question');
    if (model.getStreak() > 1) recordCoverage('answer with a streak over 1');
  }
}

export async function startMockExam(context: CommandContext, type: ExamType, outcomes: boolean[]) {
  const { model, app } = context;
  if ((await startExam(app.stores, type)) !== 'changed') return;
  const questionIds = getExamQuestionIds(app.stores);
  assertUnlocked(model, questionIds);
  model.examAnswers = outcomes.map((isCorrect, index) =>
    model.addCurrentTime({
      questionId: questionIds[index]!,
      isCorrect,
    }),
  );
  for (const [itemIndex, answer] of model.examAnswers.entries()) {
    await updateExamItem(app.stores, itemIndex, { chosenIndex: getChosenIndex(answer) });
  }
}

export async function submitMockExam({ model, app, recordCoverage }: CommandContext) {
  const isLocked = getExamQuestionIds(app.stores).some((questionId) => model.isLocked(questionId));
  await submitExam(app.stores);
  if (!model.examAnswers || isLocked) return;
  model.appendAnswers(model.examAnswers, { isExam: true });
  model.examAnswers = null;
  recordCoverage('exam submission');
}

export async function addBookmark({ model, app }: CommandContext, questionId: string) {
  if (model.isLocked(questionId)) return;
  await addAppBookmark(app.stores, questionId);
  model.data = { ...model.data, bookmarkedIds: [...model.data.bookmarkedIds, questionId] };
}

/** A negative `hourCount` is a corrected clock. */
export async function shiftClock({ model, recordCoverage }: CommandContext, hourCount: number) {
  const previousDueCount = model.getDueCount();
  jest.setSystemTime(Date.now() + hourCount * HOUR_MS - DAY_CHECK_INTERVAL_MS);
  await jest.advanceTimersByTimeAsync(DAY_CHECK_INTERVAL_MS);
  if (model.getDueCount() > previousDueCount) recordCoverage('day change that adds due reviews');
}

/** Includes a restart, since Hermes caches the time zone. */
export async function changeTimeZone(context: CommandContext, timeZone: string) {
  const { model, recordCoverage } = context;
  const previousDay = model.getToday();
  setTimeZone(timeZone);
  model.setTimeZone(timeZone);
  await restartApp(context);
  if (model.getToday() < previousDay) recordCoverage('time zone change to an earlier day');
}

export async function restartApp({ model, app, recordCoverage }: CommandContext) {
  app.device.database.killConnection();
  app.stopLifecycle();
  Object.assign(app, await launchHeadlessApp(app.device));
  if (model.queue.length > 0) recordCoverage('restart with an unfinished set');
}

export async function purchaseProduct(context: CommandContext, productId: ProductId) {
  const { model, app, recordCoverage } = context;
  if (model.data.answerLog.some((entry) => model.isLocked(entry.questionId))) {
    recordCoverage('purchase that unlocks earlier progress');
  }
  await buyProduct(app.stores, productId);
  model.ownedProductIds.add(productId);
}

/** If `shouldNotify` is false, the app detects the revocation in three launches over 14 days. */
export async function revokeProducts(
  context: CommandContext,
  productIds: ProductId[],
  shouldNotify: boolean,
) {
  const { model, app, recordCoverage } = context;
  for (const productId of productIds) {
    await app.device.billing.revokePurchase(productId, { shouldNotify });
    model.ownedProductIds.delete(productId);
  }
  if (!shouldNotify) {
    for (const dayCount of [0, 0, 14]) {
      jest.setSystemTime(Date.now() + dayCount * 24 * HOUR_MS);
      await restartApp(context);
    }
  }
  await jest.advanceTimersByTimeAsync(0);
  if (model.queue.some((entry) => model.isLocked(entry.questionId))) {
    recordCoverage(
      shouldNotify ? 'revocation event in a paid set' : 'silent revocation in a paid set',
    );
  }
}

export async function resetData({ model, app }: CommandContext) {
  await resetProgress(app.stores);
  model.replaceData(EMPTY_MODEL_DATA);
}

export async function saveBackup({ model, app }: CommandContext) {
  model.savedBackup = { fileText: await exportFileText(app), data: model.data };
}

export async function loadBackup({ model, app, recordCoverage }: CommandContext) {
  if (!model.savedBackup) return;
  await importFileText(app, model.savedBackup.fileText);
  model.replaceData(model.savedBackup.data);
  if (model.data.answerLog.some((entry) => model.isLocked(entry.questionId))) {
    recordCoverage('import of locked progress');
  }
}

export async function runBackupRoundTrip(context: CommandContext) {
  await saveBackup(context);
  await resetData(context);
  await loadBackup(context);
  if (context.model.data.answerLog.length > 0) context.recordCoverage('round trip with answers');
}
