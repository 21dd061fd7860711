import { addSeconds } from 'date-fns/addSeconds';

import { createSeededRandom } from './seededRandom';
import { CHOICE_INDEXES, type Bank, type Question } from '../src/utils/content/bank';
import { createMockExam, scoreItems, type ExamResult } from '../src/utils/exam/mockExam';
import type { Language } from '../src/utils/language';
import { addLocalDays, parseLocalDay, type LocalDay } from '../src/utils/localDay';
import { shuffleArray, type RandomSource } from '../src/utils/random';
import { createAnswer, type Answer } from '../src/utils/study/answer';
import { normalizeMemoText, type Memo } from '../src/utils/study/memo';
import { calculateReviewState, isDue, type ReviewState } from '../src/utils/study/reviewState';
import { calculateStreak, type Streak } from '../src/utils/study/streak';
import type { StudyData } from '../src/utils/study/studyData';

const TYPICAL_DAILY_ANSWER_COUNT = 30;
const DAILY_NEW_QUESTION_COUNT = 8;
const MAX_DAY_COUNT = 730;
const ANSWERS_PER_BOOKMARK = 100;
const ANSWERS_PER_EXAM = 120;
const MAX_EXAM_COUNT = 50;

/** Simulates a learner who gave `answerCount` answers on consecutive days, ending yesterday. */
export function createSampleHistory(bank: Bank, answerCount: number, today: LocalDay): StudyData {
  const random = createSeededRandom(1);
  const dayCount = Math.min(MAX_DAY_COUNT, Math.ceil(answerCount / TYPICAL_DAILY_ANSWER_COUNT));
  const reviewStates = new Map<string, ReviewState>();
  const answerLog: Answer[] = [];
  let streak: Streak | null = null;

  for (let remainingDayCount = dayCount; remainingDayCount > 0; remainingDayCount -= 1) {
    const localDay = addLocalDays(today, -remainingDayCount);
    const dayStart = parseLocalDay(localDay);
    const dailyCount = Math.ceil((answerCount - answerLog.length) / remainingDayCount);
    const answeredIds = new Set<string>();
    const questions = listDailyQuestions(bank, reviewStates, localDay, dailyCount, random);
    for (const [answerIndex, question] of questions.entries()) {
      const answeredAt = addSeconds(dayStart, answerIndex);
      const answer = createAnswer(
        question,
        chooseIndex(question, 0.78, random),
        'review',
        answeredAt,
      );
      const previousState = reviewStates.get(question.id);
      reviewStates.set(
        question.id,
        calculateReviewState(previousState, answer, !answeredIds.has(question.id)),
      );
      answeredIds.add(question.id);
      answerLog.push(answer);
    }
    streak = calculateStreak(streak, localDay);
  }

  const bookmarks = shuffleArray([...reviewStates.values()], random)
    .slice(0, Math.floor(answerCount / ANSWERS_PER_BOOKMARK))
    .map(({ questionId, lastAnsweredAt }) => ({ questionId, createdAt: lastAnsweredAt }));
  const examCount = Math.min(MAX_EXAM_COUNT, Math.floor(answerCount / ANSWERS_PER_EXAM));
  return {
    examDate: null,
    streak,
    reviewStates: [...reviewStates.values()],
    memos: [],
    bookmarks,
    examResults: createExamResults(bank, examCount, today, random),
    answerLog,
  };
}

/** Memos of the maximum length, made by repeating each question's choice notes. */
export function createSampleMemos(
  bank: Bank,
  memoCount: number,
  language: Language,
  today: LocalDay,
): Memo[] {
  return bank.questions.slice(0, memoCount).map((question) => ({
    questionId: question.id,
    text: normalizeMemoText(question[language].choiceNotes.join(' ').repeat(30)),
    updatedAt: parseLocalDay(today).toISOString(),
  }));
}

/** A few new questions, then the due reviews, then random repeats up to `dailyCount`. */
function listDailyQuestions(
  bank: Bank,
  reviewStates: Map<string, ReviewState>,
  localDay: LocalDay,
  dailyCount: number,
  random: RandomSource,
): Question[] {
  const knownQuestions = bank.questions.slice(0, reviewStates.size + DAILY_NEW_QUESTION_COUNT);
  const newQuestions = knownQuestions.slice(reviewStates.size);
  const dueQuestions = knownQuestions.filter(({ id }) => {
    const state = reviewStates.get(id);
    return state && isDue(state, localDay);
  });
  const questions = [...newQuestions, ...dueQuestions];
  while (questions.length < dailyCount) questions.push(...shuffleArray(knownQuestions, random));
  return questions.slice(0, dailyCount);
}

/** One short exam a day, with a rising share of correct answers. */
function createExamResults(
  bank: Bank,
  examCount: number,
  today: LocalDay,
  random: RandomSource,
): ExamResult[] {
  return Array.from({ length: examCount }, (_, examIndex) => {
    const correctProbability = 0.5 + (0.4 * (examIndex + 1)) / examCount;
    const exam = createMockExam('short', bank, random);
    for (const item of exam.items) {
      const question = bank.questionsById.get(item.questionId);
      item.chosenIndex = question ? chooseIndex(question, correctProbability, random) : null;
    }
    return {
      type: exam.type,
      paperId: null,
      submittedAt: new Date(`${addLocalDays(today, examIndex - examCount)}T19:30`).toISOString(),
      durationMs: 9 * 60_000,
      items: scoreItems(exam, bank),
      flaggedQuestionIds: [],
      practicedCount: null,
    };
  });
}

function chooseIndex(question: Question, correctProbability: number, random: RandomSource): number {
  const offset = random() < correctProbability ? 0 : 1;
  return (question.correctIndex + offset) % CHOICE_INDEXES.length;
}
