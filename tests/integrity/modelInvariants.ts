import { getPersistentState, type HeadlessApp } from './headlessApp';
import type { StudyModel } from './StudyModel';
import { getEntitlementFlags, getStudySnapshot } from '../../src/state/selectors';
import type { Stores } from '../../src/state/stores';
import { readStudyState } from '../../src/state/studyState';
import { getReviewableQuestions } from '../../src/utils/content/bank';
import { getMasteryStatus } from '../../src/utils/study/mastery';
import { countQuestions } from '../../src/utils/study/reviewState';
import { getCurrentStreak } from '../../src/utils/study/streak';
import { getQueue } from '../../src/utils/study/studySet';
import { getWeakIds } from '../../src/utils/study/studySource';

export async function assertInvariants(model: StudyModel, app: HeadlessApp) {
  assertRowsMatchModel(model, app);
  assertCountsMatchLog(model, app);
  assertMasteryMatchesLog(model, app);
  expect(getEntitlementFlags(app.stores).unlockAll).toBe(model.ownedProductIds.size > 0);
  assertSetAndExamMatchModel(model, app);
  await assertStoresMatchDatabase(app);
}

export function getUnansweredIds(stores: Stores) {
  const { studySet } = stores.studySet.getState();
  return studySet ? getQueue(studySet).slice(studySet.answers.length) : [];
}

export function getExamQuestionIds(stores: Stores) {
  return stores.exam.getState().exam?.items.map((item) => item.questionId) ?? [];
}

function assertRowsMatchModel(model: StudyModel, { device: { database } }: HeadlessApp) {
  const answerLog = database
    .selectRows('SELECT * FROM AnswerLog ORDER BY questionId, id')
    .map(({ questionId, correct, localDay, mode }) => ({
      questionId,
      isCorrect: correct === 1,
      localDay,
      isExam: mode === 'exam',
    }));
  const modelLog = Object.keys(model.countAnswersBy('questionId'))
    .sort()
    .flatMap((questionId) => model.listQuestionEntries(questionId));
  const bookmarkedIds = database.getRows('Bookmark').map((row) => row.questionId);
  const productIds = database.getRows('Entitlement').map((row) => row.productId);

  expect(modelLog).toMatchObject(answerLog);
  expect(new Set(bookmarkedIds)).toEqual(new Set(model.data.bookmarkedIds));
  expect(new Set(productIds)).toEqual(model.ownedProductIds);
}

function assertCountsMatchLog(model: StudyModel, { stores }: HeadlessApp) {
  const { answerCountsByDay, streak } = stores.progress.getState();
  const { today } = stores.calendar.getState();
  const { bank, reviewStates } = getStudySnapshot(stores, new Date());
  const getCountsByQuestion = (field: 'timesCorrect' | 'timesWrong') =>
    Object.fromEntries([...reviewStates].map(([questionId, state]) => [questionId, state[field]]));

  expect({
    today,
    answerCountsByDay: Object.fromEntries(answerCountsByDay),
    timesCorrect: getCountsByQuestion('timesCorrect'),
    timesWrong: getCountsByQuestion('timesWrong'),
    dueCount: countQuestions(getReviewableQuestions(bank), reviewStates, today).dueCount,
    streak: getCurrentStreak({ streak, answerCountsByDay }, today),
  }).toEqual({
    today: model.getToday(),
    answerCountsByDay: model.countAnswersBy('localDay'),
    timesCorrect: model.countAnswersBy('questionId', (entry) => entry.isCorrect),
    timesWrong: model.countAnswersBy('questionId', (entry) => !entry.isCorrect),
    dueCount: model.getDueCount(),
    streak: model.getStreak(),
  });
}

function assertMasteryMatchesLog(model: StudyModel, { stores }: HeadlessApp) {
  const snapshot = getStudySnapshot(stores, new Date());
  const masteryCases = model.listMasteryCases();
  const statusEntries = [...stores.bank.questionsById.keys()]
    .map((questionId) => [questionId, getMasteryStatus(questionId, snapshot)])
    .filter(([, status]) => status !== 'unseen');
  const expectedWeakIds = masteryCases
    .filter(({ questionId, status }) => status === 'weak' && !model.isLocked(questionId))
    .map(({ questionId }) => questionId);

  expect(Object.fromEntries(statusEntries)).toEqual(
    Object.fromEntries(masteryCases.map(({ questionId, status }) => [questionId, status])),
  );
  expect(getWeakIds(snapshot).sort()).toEqual(expectedWeakIds.sort());
}

export function assertUnlocked(model: StudyModel, questionIds: string[]) {
  expect(questionIds.filter((questionId) => model.isLocked(questionId))).toEqual([]);
}

function assertSetAndExamMatchModel(model: StudyModel, { stores }: HeadlessApp) {
  expect(getUnansweredIds(stores)).toEqual(model.queue.map((entry) => entry.questionId));
  expect(stores.exam.getState().exam !== null).toBe(model.examAnswers !== null);
}

async function assertStoresMatchDatabase({ device, stores }: HeadlessApp) {
  const storedState = await readStudyState(device.database.openConnection(), stores.bank);

  expect(getPersistentState(stores)).toMatchObject(storedState);
}
