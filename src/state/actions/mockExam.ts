import { commitChange, type CommitResult } from './commitChange';
import { writeAnswers } from './writeAnswers';
import {
  createMockExam,
  isExamLocked,
  scoreItems,
  type ExamItem,
  type ExamResult,
  type ExamType,
  type MockExam,
} from '../../utils/exam/mockExam';
import { createAnswer } from '../../utils/study/answer';
import { insertExamResult } from '../database/examResults';
import { replaceMockExam } from '../database/mockExam';
import { countLockedQuestions, getEntitlementFlags, getStudySnapshot } from '../selectors';
import type { Stores } from '../stores';

/** Replaces the unfinished exam. Changes nothing if `type` is locked. */
export function startExam(stores: Stores, type: ExamType): Promise<CommitResult> {
  const { clock, random } = stores.services;
  return commitChange(stores, async (connection) => {
    if (isExamLocked(type, getEntitlementFlags(stores).unlockAll)) return null;
    const exam = createMockExam(type, getStudySnapshot(stores, clock.getNow()).bank, random);
    await replaceMockExam(connection, exam);
    return () => stores.exam.setState({ exam, elapsedMs: 0 });
  });
}

export function updateExamItem(
  stores: Stores,
  itemIndex: number,
  changes: Partial<Pick<ExamItem, 'chosenIndex' | 'isFlagged'>>,
): Promise<void> {
  return updateExam(stores, (exam) => ({
    ...exam,
    items: exam.items.map((item, index) => (index === itemIndex ? { ...item, ...changes } : item)),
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

    const { bank, reviewStates } = getStudySnapshot(stores, now);
    const answers = exam.items.flatMap(({ questionId, chosenIndex }) => {
      const question = bank.questionsById.get(questionId);
      return question && chosenIndex !== null
        ? createAnswer(question, chosenIndex, 'exam', now)
        : [];
    });
    const result: ExamResult = {
      type: exam.type,
      paperId: null,
      submittedAt: now.toISOString(),
      durationMs: elapsedMs,
      items: scoreItems(exam, bank),
      flaggedQuestionIds: exam.items.flatMap((item) => (item.isFlagged ? item.questionId : [])),
      practicedCount: exam.items.filter((item) => reviewStates.has(item.questionId)).length,
    };
    const progress = await writeAnswers(connection, stores.progress.getState(), answers, bank, now);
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
    return () => stores.exam.setState({ exam });
  });
}
