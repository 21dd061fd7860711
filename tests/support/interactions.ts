import { act, fireEvent, screen } from '@testing-library/react-native';

import { waitForIdle } from './renderApp';
import { getTestBank } from './testContent';
import { getTextContent } from './textContent';
import { CHOICE_INDEXES, type Question } from '../../src/utils/content/bank';

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

export function queryButton(name: string | RegExp) {
  return screen.queryByRole('button', { name });
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(getButton(name));
  await waitForIdle();
}

/** Delivers both presses before React renders the effect of the first. */
export async function pressButtonTwice(name: string) {
  const button = getButton(name);
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await waitForIdle();
}

export async function pressRadio(name: string | RegExp) {
  fireEvent.press(screen.getByRole('radio', { name }));
  await waitForIdle();
}

/** The question on the Quiz, Exam or Question screen. */
export function getDisplayedQuestion() {
  const headings = screen.getAllByRole('heading').map(getTextContent);
  const question = [...getTestBank().questionsById.values()].find(
    ({ en, ja }) => headings.includes(en.stem) || headings.includes(ja.stem),
  );
  if (!question) throw new Error(`No stem among the headings: ${headings.join(' | ')}`);
  return question;
}

export function getWrongIndex(question: Question) {
  return (question.correctIndex + 1) % CHOICE_INDEXES.length;
}

export function getChoice(outcome: 'correct' | 'wrong') {
  const question = getDisplayedQuestion();
  const choiceIndex = outcome === 'correct' ? question.correctIndex : getWrongIndex(question);
  return (
    screen.queryByLabelText(question.en.choices[choiceIndex]!) ??
    screen.getByLabelText(question.ja.choices[choiceIndex]!)
  );
}

export async function answerQuestion(outcome: 'correct' | 'wrong') {
  fireEvent.press(getChoice(outcome));
  await waitForIdle();
}

/** Answers and presses "Next", `count` times. Returns the ids that were asked. */
export async function answerQuestions(count: number, outcome: 'correct' | 'wrong') {
  const questionIds: string[] = [];
  for (let index = 0; index < count; index += 1) {
    questionIds.push(getDisplayedQuestion().id);
    await answerQuestion(outcome);
    await pressButton('Next');
  }
  return questionIds;
}
