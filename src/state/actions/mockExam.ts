import { commitChange, type CommitResult } from './commitChange';
import { writeAnswers } from './writeAnswers';
import { listExamAnswers, scoreExam } from '../../utils/exam/examResult';
import {
  createMockExam,
  isExamLocked,
  isPaperId,
  type ExamId,
  type ExamItem,
  type ExamResult,
  type MockExam,
} from '../../utils/exam/mockExam';
import { createPaperExam } from '../../utils/exam/papers';
import { getLocalDay } from '../../utils/localDay';
import type { SqlConnection } from '../database/connection';
import { insertExamResult } from '../database/examResults';
import { replaceMockExam } from '../database/mockExam';
import { upsertViewedPaperQuestion } from '../database/viewedPaperQuestions';
import { countLockedQuestions, getEntitlementFlags, getUnlockedBank } from '../selectors';
import type { Stores } from '../stores';

/** Replaces the unfinished exam. Changes nothing if `examId` is locked. */
export function startExam(stores: Stores, examId: ExamId): Promise<CommitResult> {
  const { random } = stores.services;
  return commitChange(stores, async (connection) => {
    const { unlockAll } = getEntitlementFlags(stores);
    if (isExamLocked(examId, unlockAll)) return null;
    const exam = isPaperId(examId)
      ? createPaperExam(examId, stores.bank, stores.exam.getState().viewedPaperQuestionIds, random)
      : createMockExam(examId, getUnlockedBank(stores, unlockAll), random);
    await replaceMockExam(connection, exam);
    const viewedPaperQuestionIds = await writeViewedQuestion(connection, stores, exam);
    return () => stores.exam.setState({ exam, elapsedMs: 0, viewedPaperQuestionIds });
  });
}

export function updateExamItem(
  stores: Stores,
  itemIndex: number,
  changes: { chosenIndex: number } | { isFlagged: boolean },
): Promise<void> {
  const now = stores.services.clock.getNow();
  const answerTime = { answeredAt: now.toISOString(), localDay: getLocalDay(now) };
  const fields: Partial<ExamItem> = 'chosenIndex' in changes ? { ...changes, answerTime } : changes;
  return updateExam(stores, (exam) => ({
    ...exam,
    items: exam.items.map((item, index) => (index === itemIndex ? { ...item, ...fields } : item)),
  }));
}

export function moveToExamItem(stores: Stores, itemIndex: number): Promise<void> {
  return updateExam(stores, (exam) => ({ ...exam, currentIndex: itemIndex }));
}

/** Resolves to null if the exam was already submitted, is locked, or the write failed. */
export async function submitExam(stores: Stores): Promise<ExamResult | null> {
  const now = stores.services.clock.getNow();
  const commitResult = await commitChange(stores, async (connection) => {
    const { exam, elapsedMs, results } = stores.exam.getState();
    if (!exam) return null;
    // A relock can commit between the tap and this transaction.
    const questionIds = exam.items.map((item) => item.questionId);
    if (countLockedQuestions(stores, getEntitlementFlags(stores).unlockAll, questionIds) > 0)
      return null;

    const { reviewStates } = stores.progress.getState();
    const result = scoreExam(exam, stores.bank, reviewStates, elapsedMs, now);
    const answers = listExamAnswers(exam, stores.bank, now);
    const progress = await writeAnswers(
      connection,
      stores.progress.getState(),
      answers,
      stores.bank,
      now,
    );
    await insertExamResult(connection, result);
    await replaceMockExam(connection, null);

    return () => {
      stores.progress.setState(progress);
      stores.exam.setState({ exam: null, elapsedMs: 0, results: [...results, result] });
    };
  });
  return commitResult === 'changed' ? (stores.exam.getState().results.at(-1) ?? null) : null;
}

async function updateExam(stores: Stores, changeExam: (exam: MockExam) => MockExam): Promise<void> {
  await commitChange(stores, async (connection) => {
    const { exam: previousExam, elapsedMs } = stores.exam.getState();
    if (!previousExam) return null;
    const exam = changeExam(previousExam);
    await replaceMockExam(connection, exam, elapsedMs);
    const viewedPaperQuestionIds = await writeViewedQuestion(connection, stores, exam);
    return () => stores.exam.setState({ exam, viewedPaperQuestionIds });
  });
}

/** Records the current question of a paper as viewed, and returns the ids to publish. */
async function writeViewedQuestion(
  connection: SqlConnection,
  stores: Stores,
  { paperId, items, currentIndex }: MockExam,
): Promise<string[]> {
  const viewedIds = stores.exam.getState().viewedPaperQuestionIds;
  const questionId = items[currentIndex]?.questionId;
  if (!paperId || !questionId || viewedIds.includes(questionId)) return viewedIds;
  await upsertViewedPaperQuestion(connection, questionId);
  return [...viewedIds, questionId].sort();
}
