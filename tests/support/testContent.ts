import { createFixedContent } from './fixedContent';
import { loadBank } from '../../src/state/bank';
import { getChapterQuestions } from '../../src/utils/content/bank';
import type { Content } from '../../src/utils/content/bankValidation';

let content = createFixedContent();
let bank = loadBank(content);

/** Replaces the fixed content for one test file. Call it at the file's top level. */
export function setTestContent(fileContent: Content) {
  content = fileContent;
  bank = loadBank(fileContent);
}

export function getTestContent() {
  return content;
}

export function getTestBank() {
  return bank;
}

export function getQuestion(questionId: string) {
  return bank.questionsById.get(questionId)!;
}

/** The first `count` ids of a chapter, in study order. */
export function listQuestionIds(chapterId: number, count: number) {
  return getChapterQuestions(bank, chapterId)
    .slice(0, count)
    .map((question) => question.id);
}
