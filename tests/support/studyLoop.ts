import { fireEvent, screen } from '@testing-library/react-native';

import { answerQuestion, answerQuestions, getButton, pressButton } from './interactions';
import { renderApp, waitForIdle } from './renderApp';
import { getQuestion, getTestBank, listQuestionIds } from './testContent';
import { createBookmarks, createReviewState } from './testData';
import type { DeviceOptions } from './testDevice';
import type { ReviewState } from '../../src/utils/study/reviewState';

/** Longer than AUTOSAVE_DEBOUNCE_MS. */
export const AUTOSAVE_WAIT_MS = 1000;

/** States for the first `count` questions of a chapter. By default they are due TODAY. */
export function createReviewStates(
  chapterId: number,
  count: number,
  overrides: Partial<ReviewState> = {},
) {
  return listQuestionIds(chapterId, count).map((id) => createReviewState(id, overrides));
}

/** Opens the app and presses Home's "Start new". */
export async function renderNewSet(options: DeviceOptions = {}) {
  const device = await renderApp(options);
  await pressButton('Start new');
  return device;
}

/** Opens the app with `reviewStates` stored and presses "Today's review". */
export async function renderReviewSet(reviewStates: ReviewState[]) {
  const device = await renderApp({ studyData: { reviewStates } });
  await pressButton("Today's review");
  return device;
}

/** Opens the app with `questionIds` bookmarked, newest first, and opens Bookmarks. */
export async function renderBookmarks(questionIds: string[], options: DeviceOptions = {}) {
  const studyData = { ...options.studyData, bookmarks: createBookmarks(questionIds) };
  const device = await renderApp({ ...options, studyData });
  await pressButton('Bookmarks');
  return device;
}

/** Opens Question View through Bookmarks. */
export async function renderQuestionView(questionId: string, options: DeviceOptions = {}) {
  const device = await renderBookmarks([questionId], options);
  await pressQuestionRow(questionId);
  return device;
}

export function getHeading(name: string | RegExp) {
  return screen.getByRole('heading', { name });
}

/** `name` is the value followed by the label, such as "3 day streak". */
export function getStat(name: string) {
  return screen.getByRole('group', { name });
}

/** The "n/N" counter of Quiz. */
export function getQuestionCounter() {
  return screen.getByRole('progressbar', { name: /^Question \d+ of \d+$/ });
}

/** The ids of the questions whose stems are on the screen, from top to bottom. */
export function getListedQuestionIds() {
  return screen
    .getAllByText(/./)
    .flatMap(
      ({ props }) => getTestBank().questions.find(({ en }) => en.stem === props.children) ?? [],
    )
    .map((question) => question.id);
}

export function getQuestionRow(questionId: string) {
  return getButton(getQuestion(questionId).en.stem);
}

export async function pressQuestionRow(questionId: string) {
  await pressButton(getQuestion(questionId).en.stem);
}

/** Runs the "Remove bookmark" action that a row of Bookmarks offers to screen readers. */
export async function runRemoveAction(questionId: string) {
  const row = getQuestionRow(questionId);
  const actions: { name: string; label?: string }[] = row.props.accessibilityActions;
  const actionName = actions.find(({ label }) => label === 'Remove bookmark')!.name;
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } });
  await waitForIdle();
}

export function getMemoField() {
  return screen.getByLabelText('My memo');
}

/** Replaces the memo's text. The field keeps the focus, and no time passes. */
export function typeMemo(text: string) {
  fireEvent(getMemoField(), 'focus');
  fireEvent.changeText(getMemoField(), text);
}

export async function renderAnsweredQuestion() {
  const device = await renderNewSet();
  await answerQuestion('correct');
  return device;
}

export async function openFirstQuestionFromHome() {
  await pressButton(/^Fermentation basics,/);
  await pressButton(new RegExp(`^${getQuestion('c1-001').topic.title.en},`));
  await pressQuestionRow('c1-001');
}

export function renderWithStreak(current: number, lastStudyDay: string, now?: string) {
  return renderApp({ now, studyData: { streak: { current, longest: current, lastStudyDay } } });
}

/** Starts and ends on Home. */
export async function answerNewQuestion() {
  await pressButton('Start new');
  await answerQuestions(1, 'correct');
  await pressButton('Close');
}
