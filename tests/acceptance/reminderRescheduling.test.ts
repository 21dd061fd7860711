import { screen } from '@testing-library/react-native';

import { allowConsoleOutput } from '../support/consoleGuard';
import { answerQuestion, answerQuestions, getButton, pressButton } from '../support/interactions';
import { advanceTime, renderApp, restartApp, resumeAppAt, setAppState } from '../support/renderApp';
import {
  buyProduct,
  enableReminder,
  getNextNotification,
  returnToForeground,
  revokePurchase,
  setReminderToggle,
} from '../support/serviceInteractions';
import { resetProgress } from '../support/settings';
import { createReviewStates } from '../support/studyLoop';
import type { DeviceOptions, TestDevice } from '../support/testDevice';

const REBUILD_DURATION_MS = 20_000;

/** Ends on Home, with 4 free and 2 paid questions due today. */
async function renderAppWithReminder(options: DeviceOptions = {}) {
  const reviewStates = [...createReviewStates(1, 4), ...createReviewStates(2, 2)];
  const device = await renderApp({ ...options, studyData: { reviewStates } });
  await enableReminder();
  await pressButton('Go back');
  return device;
}

describe('the reminder is rescheduled', () => {
  it('once for a run of answers, three minutes after the last', async () => {
    const device = await renderAppWithReminder();
    const scheduleSpy = jest.spyOn(device.reminders, 'scheduleReminders');
    await pressButton("Today's review");

    await answerQuestions(1, 'correct');
    await answerQuestions(1, 'wrong');
    await advanceTime(180_000);

    const firstTexts = scheduleSpy.mock.calls.map(([, bodies]) => bodies[0]?.text);
    expect(firstTexts).toEqual(['2 reviews due today']);
  });

  it('at launch', async () => {
    const device = await renderAppWithReminder();
    jest.setSystemTime(new Date('2027-12-01T09:00'));

    await restartApp(device);

    expect(getNextNotification(device)?.fireDay).toBe('2027-12-01');
  });

  it('from the London date after travel from Tokyo', async () => {
    const device = await renderAppWithReminder();
    // 03:00 on 12 October in Tokyo.
    jest.setSystemTime(new Date('2027-10-11T19:00+01:00'));
    setTimeZone('Europe/London');

    await restartApp(device);

    expect(device.reminders.schedule?.reminderTime).toBe('20:00');
    expect(getNextNotification(device)?.fireDay).toBe('2027-10-11');
  });

  it('on foreground', async () => {
    const device = await renderAppWithReminder();

    await resumeAppAt('2027-10-15T09:00');

    expect(getNextNotification(device)?.fireDay).toBe('2027-10-15');
  });

  it('after a purchase', async () => {
    const device = await renderAppWithReminder();

    await buyProduct('unlock_all');

    expect(getNextNotification(device)?.text).toBe('6 reviews due today');
  });

  it('after a revocation', async () => {
    const device = await renderAppWithReminder({ ownedProductId: 'unlock_all' });

    await revokePurchase(device, 'unlock_all');

    expect(getNextNotification(device)?.text).toBe('4 reviews due today');
  });

  it('after a reset', async () => {
    const device = await renderAppWithReminder();
    await pressButton('Settings');

    await resetProgress();

    expect(getNextNotification(device)?.text).toBe('No reviews due — try some new questions.');
  });
});

describe('a slow rebuild', () => {
  function delayRebuilds({ reminders }: TestDevice) {
    const scheduleReminders = reminders.scheduleReminders.bind(reminders);
    return jest.spyOn(reminders, 'scheduleReminders').mockImplementation(async (...parameters) => {
      await new Promise((resolve) => setTimeout(resolve, REBUILD_DURATION_MS));
      await scheduleReminders(...parameters);
    });
  }

  async function answerDuringSlowRebuild() {
    const device = await renderAppWithReminder();
    const scheduleSpy = delayRebuilds(device);
    await pressButton("Today's review");
    for (let answerIndex = 0; answerIndex < 3; answerIndex += 1) {
      await answerQuestions(1, 'correct');
      await returnToForeground();
    }
    return { device, scheduleSpy };
  }

  it('does not delay the answers', async () => {
    const { device } = await answerDuringSlowRebuild();

    expect(getNextNotification(device)?.text).toBe('4 reviews due today');
    expect(device.database.getRows('AnswerLog')).toHaveLength(3);
  });

  it('is never concurrent with another', async () => {
    const { scheduleSpy } = await answerDuringSlowRebuild();

    expect(scheduleSpy).toHaveBeenCalledTimes(1);
  });

  it('is followed by one rebuild, with the latest count, for all waiting requests', async () => {
    const { device, scheduleSpy } = await answerDuringSlowRebuild();

    await advanceTime(3 * REBUILD_DURATION_MS);

    expect(scheduleSpy).toHaveBeenCalledTimes(2);
    expect(getNextNotification(device)?.text).toBe('1 review due today');
  });

  it('leaves no schedule if the reminder is turned off meanwhile', async () => {
    const device = await renderAppWithReminder();
    delayRebuilds(device);
    await returnToForeground();
    await pressButton('Settings');

    await setReminderToggle(false);
    await advanceTime(REBUILD_DURATION_MS);

    expect(device.reminders.schedule).toBeNull();
  });
});

describe('a failed rebuild', () => {
  async function answerWithFailingRebuild() {
    allowConsoleOutput(/Injected fault/);
    const device = await renderAppWithReminder();
    await pressButton("Today's review");
    jest
      .spyOn(device.reminders, 'scheduleReminders')
      .mockRejectedValueOnce(new Error('Injected fault'));
    await answerQuestion('correct');
    await setAppState('inactive');
    return device;
  }

  it('shows an error and lets the set continue', async () => {
    await answerWithFailingRebuild();

    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn't update your reminder/);
    expect(getButton('Next')).toBeEnabled();
  });

  it('does not block the next rebuild', async () => {
    const device = await answerWithFailingRebuild();

    await returnToForeground();

    expect(getNextNotification(device)?.text).toBe('3 reviews due today');
  });
});
