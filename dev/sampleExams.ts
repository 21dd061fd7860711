import { CHOICE_INDEXES, PAPER_IDS, type Bank, type Question } from '../src/utils/content/bank';
import { createMockExam, type MockExam } from '../src/utils/exam/mockExam';
import { createPaperExam } from '../src/utils/exam/papers';
import { addLocalDays, type LocalDay } from '../src/utils/localDay';
import type { RandomSource } from '../src/utils/random';

type SampleExam = { exam: MockExam; localDay: LocalDay };

const ANSWERS_PER_SHORT_EXAM = 120;
const MAX_SHORT_EXAM_COUNT = 50;
const MIN_ANSWER_COUNT_BY_PAPER = { 1: 400, 2: 1000, 3: 3000 };
const DAYS_BETWEEN_PAPERS = 7;

/** One a day until yesterday, with a rising share of correct answers. */
export function createShortExams(
  bank: Bank,
  answerCount: number,
  today: LocalDay,
  random: RandomSource,
): SampleExam[] {
  const examCount = Math.min(
    MAX_SHORT_EXAM_COUNT,
    Math.floor(answerCount / ANSWERS_PER_SHORT_EXAM),
  );
  return Array.from({ length: examCount }, (_, examIndex) => {
    const correctProbability = 0.5 + (0.4 * (examIndex + 1)) / examCount;
    return {
      exam: answerExam(createMockExam('short', bank, random), bank, correctProbability, random),
      localDay: addLocalDays(today, examIndex - examCount),
    };
  });
}

/** One a week until yesterday. A free bank has no papers. */
export function createPapers(
  bank: Bank,
  answerCount: number,
  today: LocalDay,
  random: RandomSource,
): SampleExam[] {
  if (bank.paperQuestions.length === 0) return [];
  const paperIds = PAPER_IDS.filter((paperId) => answerCount >= MIN_ANSWER_COUNT_BY_PAPER[paperId]);
  return paperIds.map((paperId) => ({
    exam: answerExam(
      createPaperExam(paperId, bank, [], random),
      bank,
      0.48 + 0.14 * paperId,
      random,
    ),
    localDay: addLocalDays(today, (paperId - paperIds.length) * DAYS_BETWEEN_PAPERS - 1),
  }));
}

export function chooseIndex(
  question: Question,
  correctProbability: number,
  random: RandomSource,
): number {
  const offset = random() < correctProbability ? 0 : 1;
  return (question.correctIndex + offset) % CHOICE_INDEXES.length;
}

function answerExam(
  exam: MockExam,
  bank: Bank,
  correctProbability: number,
  random: RandomSource,
): MockExam {
  const items = exam.items.map((item) => {
    const question = bank.questionsById.get(item.questionId);
    return {
      ...item,
      chosenIndex: question ? chooseIndex(question, correctProbability, random) : null,
    };
  });
  return { ...exam, items };
}
