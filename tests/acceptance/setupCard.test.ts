import { screen } from '@testing-library/react-native';

import { createAnswerLog } from '../support/backupData';
import { confirmPickerValue } from '../support/dateTimePicker';
import { getButton, pressButton, queryButton } from '../support/interactions';
import { renderApp, restartApp } from '../support/renderApp';
import { DENIED_MESSAGE, getNextNotification } from '../support/serviceInteractions';
import { getHeading } from '../support/studyLoop';
import { TODAY, TOMORROW } from '../support/testData';

const LESSON_STEP = /^Read the first lesson/;
const EXAM_DATE_STEP = /^Add your exam date/;
const REMINDER_STEP = /^Pick a reminder time/;

async function pickValue(rowName: RegExp, localTime: string) {
  await pressButton(rowName);
  await confirmPickerValue(localTime);
}

describe('Home at first launch', () => {
  it('names the exam', async () => {
    await renderApp();

    expect(screen.getByText('For the 発酵検定 · unofficial')).toBeOnTheScreen();
  });

  it('opens the first lesson, and marks that step alone as done', async () => {
    const device = await renderApp();

    await pressButton(LESSON_STEP);
    expect(getHeading('Lesson 1-1')).toBeOnTheScreen();
    await restartApp(device);

    expect(getButton(/, done$/)).toHaveTextContent(LESSON_STEP);
  });

  it('sets the exam date in place', async () => {
    await renderApp();

    await pickValue(EXAM_DATE_STEP, '2027-10-23T00:00');

    expect(getButton('Add your exam date, Oct 23, done')).toBeOnTheScreen();
    expect(screen.getByText('13 days to your exam')).toBeOnTheScreen();
  });

  it('turns the reminder on in place', async () => {
    const device = await renderApp();

    await pickValue(REMINDER_STEP, `${TODAY}T07:30`);

    expect(getButton('Pick a reminder time, Every day at 07:30, done')).toBeOnTheScreen();
    expect(getNextNotification(device)).toMatchObject({ fireDay: TOMORROW });
  });

  it('explains a denied permission, and leaves the reminder step open', async () => {
    const device = await renderApp();
    jest.spyOn(device.reminders, 'requestPermission').mockResolvedValue('denied');

    await pickValue(REMINDER_STEP, `${TODAY}T07:30`);

    expect(screen.getByText(DENIED_MESSAGE)).toBeOnTheScreen();
    expect(queryButton(/, done$/)).toBeNull();
  });
});

describe('the set-up card', () => {
  it('stays hidden after a restart', async () => {
    const device = await renderApp();

    await pressButton('Hide setup');
    await restartApp(device);

    expect(queryButton(LESSON_STEP)).toBeNull();
  });

  it('is gone at the launch after its last step', async () => {
    const device = await renderApp({ studyData: { examDate: '2027-10-23' } });
    await pressButton(LESSON_STEP);
    await pressButton('Go back');
    await pickValue(REMINDER_STEP, `${TODAY}T07:30`);
    expect(getHeading("You're all set")).toBeOnTheScreen();

    await restartApp(device);

    expect(queryButton(LESSON_STEP)).toBeNull();
  });

  it.each([
    [99, true],
    [100, false],
  ])('after %i answers is shown: %s', async (answerCount, isExpected) => {
    await renderApp({ studyData: { answerLog: createAnswerLog(answerCount) } });

    expect(queryButton(LESSON_STEP) !== null).toBe(isExpected);
  });
});

describe('setting the exam date', () => {
  it.each(['Home', 'Settings', 'Progress'])(
    'in %s names the official textbook',
    async (screenName) => {
      await renderApp();
      if (screenName !== 'Home') await pressButton(screenName);

      await pickValue(/exam date/i, '2027-10-23T00:00');

      expect(screen.getByRole('alert')).toHaveTextContent(/exam follows an official textbook/);
    },
  );
});
