import { listPaperQuestionIds } from './fixedContent';
import { getWrongIndex, pressButton } from './interactions';
import { launchApp } from './renderApp';
import { getQuestion, listQuestionIds } from './testContent';
import { createTestDevice, type DeviceOptions } from './testDevice';
import { replaceMockExam } from '../../src/state/database/mockExam';
import type { PaperId } from '../../src/utils/content/bank';
import type { ExamType } from '../../src/utils/exam/mockExam';

type ExamOptions = {
  paperId?: PaperId;
  type?: ExamType;
  /** By default the paper's questions, else the first 20 of chapter 1. */
  questionIds?: string[];
  /** The items are ordered correct, wrong, blank. */
  correctCount?: number;
  wrongCount?: number;
  currentIndex?: number;
  elapsedMs?: number;
};

/** Stores an unfinished exam, opens the app and resumes the exam from Home. */
export async function renderExam({
  paperId,
  type = paperId ? 'full' : 'short',
  questionIds = paperId ? listPaperQuestionIds(paperId) : listQuestionIds(1, 20),
  correctCount = 0,
  wrongCount = 0,
  currentIndex = 0,
  elapsedMs = 0,
  ...deviceOptions
}: ExamOptions & DeviceOptions = {}) {
  function getChosenIndex(questionId: string, itemIndex: number) {
    const question = getQuestion(questionId);
    if (itemIndex < correctCount) return question.correctIndex;
    return itemIndex < correctCount + wrongCount ? getWrongIndex(question) : null;
  }

  const items = questionIds.map((questionId, itemIndex) => ({
    questionId,
    choiceOrder: [0, 1, 2, 3],
    chosenIndex: getChosenIndex(questionId, itemIndex),
    isFlagged: false,
  }));
  const device = await createTestDevice({ studyData: {}, ...deviceOptions });
  const exam = { type, paperId: paperId ?? null, items, currentIndex, previouslyViewedCount: 0 };
  await replaceMockExam(device.database.openConnection(), exam, elapsedMs);
  await launchApp(device);
  await resumeExam();
  return device;
}

export async function resumeExam() {
  await pressButton(/^Resume mock exam/);
}

/** Submits from the grid. An exam with blanks then asks for confirmation. */
export async function submitExam() {
  await pressButton('All questions');
  await pressButton('Submit exam');
}
