import { fireEvent, screen } from '@testing-library/react-native';

import { answerQuestion, pressButton } from '../support/interactions';
import { advanceTime, restartApp, setAppState } from '../support/renderApp';
import {
  AUTOSAVE_WAIT_MS,
  createReviewStates,
  getMemoField,
  openFirstQuestionFromHome,
  renderAnsweredQuestion,
  renderReviewSet,
  typeMemo,
} from '../support/studyLoop';

describe('a memo', () => {
  it('is saved, trimmed, when the field loses the focus', async () => {
    const { database } = await renderAnsweredQuestion();
    typeMemo('  Bread\ncounts too \n');

    fireEvent(getMemoField(), 'blur');
    await advanceTime(0);

    expect(database.getRows('Memo')).toMatchObject([{ text: 'Bread\ncounts too' }]);
  });

  it('is saved after the autosave debounce, with the label "Saved"', async () => {
    const { database } = await renderAnsweredQuestion();
    typeMemo('Bread counts too');

    await advanceTime(AUTOSAVE_WAIT_MS);

    expect(database.getRows('Memo')).toMatchObject([{ text: 'Bread counts too' }]);
    expect(screen.getByText('Saved')).toBeOnTheScreen();
  });

  it('stops showing "Saved" while an autosave is pending', async () => {
    await renderAnsweredQuestion();
    typeMemo('Bread');
    await advanceTime(AUTOSAVE_WAIT_MS);
    expect(screen.getByText('Saved')).toBeOnTheScreen();

    typeMemo('Bread counts too');

    expect(screen.queryByText('Saved')).toBeNull();
  });

  it.each(['Next', 'Close'])('is saved on "%s" under the id it was typed for', async (label) => {
    const { database } = await renderAnsweredQuestion();
    typeMemo('Bread counts too');

    await pressButton(label);

    expect(database.getRows('Memo')).toMatchObject([
      { questionId: 'c1-001', text: 'Bread counts too' },
    ]);
  });

  it('is not carried over to the next question', async () => {
    const { database } = await renderAnsweredQuestion();
    typeMemo('Bread counts too');

    await pressButton('Next');
    await answerQuestion('correct');
    await advanceTime(AUTOSAVE_WAIT_MS);

    expect(getMemoField()).toHaveDisplayValue('');
    expect(database.getRows('Memo')).toHaveLength(1);
  });

  it('is shown on the repeat of a miss that directly follows it', async () => {
    await renderReviewSet(createReviewStates(1, 1));
    await answerQuestion('wrong');
    typeMemo('Bread counts too');

    await pressButton('Next');
    await answerQuestion('correct');

    expect(getMemoField()).toHaveDisplayValue('Bread counts too');
  });

  it('is intact after the app is backgrounded and killed with the field focused', async () => {
    const device = await renderAnsweredQuestion();
    typeMemo('Bread counts too');

    await setAppState('background');
    await restartApp(device);
    await openFirstQuestionFromHome();

    expect(getMemoField()).toHaveDisplayValue('Bread counts too');
  });
});

describe('IME composition', () => {
  it('stores exactly the converted text after an autosave of its reading', async () => {
    const { database } = await renderAnsweredQuestion();
    typeMemo('こうじ');
    await advanceTime(AUTOSAVE_WAIT_MS);

    typeMemo('麹');
    await advanceTime(AUTOSAVE_WAIT_MS);

    expect(database.getRows('Memo')).toMatchObject([{ text: '麹' }]);
  });

  // A remount, a changed `value` or `defaultValue`, and `maxLength` each end a native composition.
  it('is not interrupted by an autosave', async () => {
    await renderAnsweredQuestion();
    const initialField = getMemoField();

    typeMemo('こうじ');
    await advanceTime(AUTOSAVE_WAIT_MS);

    expect(initialField).toBeOnTheScreen();
    expect(initialField).toHaveProp('defaultValue', '');
    expect(initialField.props.value).toBeUndefined();
    expect(initialField.props.maxLength).toBeUndefined();
  });
});

describe('the limit of 1,000 code points', () => {
  it.each([
    [100, []],
    [950, ['950/1000']],
    [1000, ['1000/1000']],
    [1001, ['1001/1000', 'Too long: the last character will not be saved.']],
    [1025, ['1025/1000', 'Too long: the last 25 characters will not be saved.']],
  ])('labels a memo of %d surrogate pairs with %j', async (length, expectedLabels) => {
    await renderAnsweredQuestion();

    typeMemo('🍶'.repeat(length));

    const labels = screen.queryAllByText(/\/1000$|^Too long/).map((label) => label.props.children);
    expect(labels).toEqual(expectedLabels);
  });

  it('saves the first 1,000 without splitting a surrogate pair', async () => {
    const { database } = await renderAnsweredQuestion();

    typeMemo(`${'麹'.repeat(999)}🍶🍶`);
    await advanceTime(AUTOSAVE_WAIT_MS);

    expect(database.getRows('Memo')).toMatchObject([{ text: `${'麹'.repeat(999)}🍶` }]);
  });

  it('keeps the warning after the autosave of a longer text', async () => {
    await renderAnsweredQuestion();

    typeMemo('a'.repeat(1002));
    await advanceTime(AUTOSAVE_WAIT_MS);

    expect(screen.getByText(/the last 2 characters will not be saved/)).toBeOnTheScreen();
    expect(screen.queryByText('Saved')).toBeNull();
  });
});
