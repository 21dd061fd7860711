import { addSeconds } from 'date-fns/addSeconds';

import { chooseIndex, createPapers, createShortExams } from './sampleExams';
import { createSeededRandom } from './seededRandom';
import type { Bank, Question } from '../src/utils/content/bank';
import { listExamAnswers, scoreExam } from '../src/utils/exam/examResult';
import { getTimeLimitMs, type ExamResult } from '../src/utils/exam/mockExam';
import type { Language } from '../src/utils/language';
import { addLocalDays, parseLocalDay, type LocalDay } from '../src/utils/localDay';
import { shuffleArray, type RandomSource } from '../src/utils/random';
import { createAnswer, type Answer } from '../src/utils/study/answer';
import { normalizeMemoText, type Memo } from '../src/utils/study/memo';
import {
  calculateReviewState,
  findReviewStates,
  isDue,
  shouldCreateReviewState,
  type ReviewState,
} from '../src/utils/study/reviewState';
import { calculateStreak, type Streak } from '../src/utils/study/streak';
import type { StudyData } from '../src/utils/study/studyData';

const TYPICAL_DAILY_ANSWER_COUNT = 30;
const DAILY_NEW_QUESTION_COUNT = 8;
const MAX_DAY_COUNT = 730;
const ANSWERS_PER_BOOKMARK = 100;

/** Simulates a learner who gave `answerCount` answers on consecutive days, ending yesterday. */
export function createSampleHistory(bank: Bank, answerCount: number, today: LocalDay): StudyData {
  const random = createSeededRandom(1);
  const dayCount = Math.min(MAX_DAY_COUNT, Math.ceil(answerCount / TYPICAL_DAILY_ANSWER_COUNT));
  const papers = createPapers(bank, answerCount, today, random);
  const exams = [...createShortExams(bank, answerCount, today, random), ...papers];
  const paperQuestionIds = papers.flatMap(({ exam }) => exam.items.map((item) => item.questionId));
  const reviewStates = new Map<string, ReviewState>();
  const lastAnsweredDays = new Map<string, LocalDay>();
  const answerLog: Answer[] = [];
  const examResults: ExamResult[] = [];
  let remainingPracticeCount = answerCount - paperQuestionIds.length;
  let streak: Streak | null = null;

  function logAnswer(answer: Answer): void {
    const { questionId, localDay } = answer;
    const isFirstAnswerOfDay = lastAnsweredDays.get(questionId) !== localDay;
    const previousState = reviewStates.get(questionId);
    answerLog.push(answer);
    lastAnsweredDays.set(questionId, localDay);
    if (previousState || shouldCreateReviewState(answer, bank)) {
      reviewStates.set(questionId, calculateReviewState(previousState, answer, isFirstAnswerOfDay));
    }
  }

  for (let remainingDayCount = dayCount; remainingDayCount > 0; remainingDayCount -= 1) {
    const localDay = addLocalDays(today, -remainingDayCount);
    const dayStart = parseLocalDay(localDay);
    const dailyCount = Math.ceil(remainingPracticeCount / remainingDayCount);
    const questions = listDailyQuestions(bank, reviewStates, localDay, dailyCount, random);
    for (const [answerIndex, question] of questions.entries()) {
      const chosenIndex = chooseIndex(question, 0.78, random);
      logAnswer(createAnswer(question, chosenIndex, 'review', addSeconds(dayStart, answerIndex)));
    }
    for (const { exam } of exams.filter((sampleExam) => sampleExam.localDay === localDay)) {
      const submittedAt = new Date(`${localDay}T${exam.paperId ? '21:00' : '19:30'}`);
      examResults.push(
        scoreExam(exam, bank, reviewStates, getTimeLimitMs(exam.type) * 0.75, submittedAt),
      );
      // A short exam is not logged: listDailyQuestions needs questions to be seen in study order.
      if (exam.paperId) listExamAnswers(exam, bank, submittedAt).forEach(logAnswer);
    }
    remainingPracticeCount -= dailyCount;
    streak = calculateStreak(streak, localDay);
  }

  const bookmarks = shuffleArray([...reviewStates.values()], random)
    .slice(0, Math.floor(answerCount / ANSWERS_PER_BOOKMARK))
    .map(({ questionId, lastAnsweredAt }) => ({ questionId, createdAt: lastAnsweredAt }));
  return {
    examDate: null,
    streak,
    reviewStates: [...reviewStates.values()],
    memos: [],
    bookmarks,
    examResults,
    viewedPaperQuestionIds: paperQuestionIds,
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
  const seenCount = findReviewStates(bank.questions, reviewStates).length;
  const knownQuestions = bank.questions.slice(0, seenCount + DAILY_NEW_QUESTION_COUNT);
  const newQuestions = knownQuestions.slice(seenCount);
  const dueQuestions = [...knownQuestions, ...bank.paperQuestions].filter(({ id }) => {
    const state = reviewStates.get(id);
    return state && isDue(state, localDay);
  });
  const questions = [...newQuestions, ...dueQuestions];
  while (questions.length < dailyCount) questions.push(...shuffleArray(knownQuestions, random));
  return questions.slice(0, dailyCount);
}
