import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createNotificationReminders } from '../../src/state/services/notificationReminders';
import { answerQuestion, answerQuestions, pressButton } from '../support/interactions';
import {
  countNativeCalls,
  listDeliveredBodies,
  listPendingRequests,
  notificationsModule,
  notificationSystem,
} from '../support/nativeNotifications';
import {
  advanceTime,
  emitAppState,
  renderApp,
  restartApp,
  setAppState,
} from '../support/renderApp';
import {
  DENIED_MESSAGE,
  enableReminder,
  isReminderToggleOn,
  returnToForeground,
  setReminderToggle,
} from '../support/serviceInteractions';
import { createReviewStates } from '../support/studyLoop';
import { TODAY } from '../support/testData';

jest.mock(
  'expo-notifications',
  () => jest.requireActual('../support/nativeNotifications').notificationsModule,
);

const ANSWER_INTERVAL_MS = 45_000;

function createOverrides() {
  return { services: { reminders: createNotificationReminders() } };
}

/** Ends on Home, with a 20:00 reminder and 12 reviews due. */
async function renderAppWithReminder(now?: string) {
  const studyData = { reviewStates: createReviewStates(1, 12) };
  const device = await renderApp({ now, studyData, ...createOverrides() });
  await enableReminder();
  await pressButton('Go back');
  return device;
}

function getNextBody() {
  return listPendingRequests()[0]?.body;
}

describe('turning the reminder on', () => {
  it('gives the system one notification for each of 30 days', async () => {
    await renderAppWithReminder();

    expect(listPendingRequests()).toHaveLength(30);
    expect(listPendingRequests()[0]).toMatchObject({
      body: '12 reviews due today',
      date: new Date(`${TODAY}T20:00+09:00`),
    });
  });

  it('schedules all 30 again after it was turned off', async () => {
    await renderAppWithReminder();
    await pressButton('Settings');
    await setReminderToggle(false);

    await setReminderToggle(true);

    expect(listPendingRequests()).toHaveLength(30);
  });

  it('schedules nothing when the prompt is declined', async () => {
    notificationSystem.promptReply = 'denied';
    await renderApp(createOverrides());

    await enableReminder();

    expect(screen.getByText(DENIED_MESSAGE)).toBeOnTheScreen();
    expect(listPendingRequests()).toEqual([]);
  });
});

describe('the native call count', () => {
  it('is one read and 30 notifications for ten answers and the backgrounding after them', async () => {
    // After 20:00, new questions change the count of all 30 days.
    await renderAppWithReminder(`${TODAY}T21:00`);
    await pressButton('Start new');
    const initialCallCount = countNativeCalls();

    for (let answerIndex = 0; answerIndex < 10; answerIndex += 1) {
      await advanceTime(ANSWER_INTERVAL_MS);
      await answerQuestions(1, 'correct');
    }
    await setAppState('inactive');
    await setAppState('background');

    expect(countNativeCalls() - initialCallCount).toBe(31);
    expect(getNextBody()).toBe('22 reviews due today');
  });

  it('includes no notification on a foreground that changes no count', async () => {
    await renderAppWithReminder();
    notificationsModule.scheduleNotificationAsync.mockClear();

    await returnToForeground();

    expect(notificationsModule.scheduleNotificationAsync).not.toHaveBeenCalled();
  });
});

describe("an answer's new count", () => {
  it('is sent on backgrounding without a timer, since Android pauses timers', async () => {
    await renderAppWithReminder();
    await pressButton("Today's review");
    await answerQuestion('correct');

    await emitAppState('background');

    expect(getNextBody()).toBe('11 reviews due today');
  });

  it('is in a reminder that fires during the set', async () => {
    await renderAppWithReminder(`${TODAY}T19:59`);
    await pressButton("Today's review");
    await answerQuestion('correct');

    await advanceTime(60_000);

    expect(listDeliveredBodies()).toEqual(['11 reviews due today']);
  });
});

describe('delivered reminders', () => {
  async function deliverTwoReminders() {
    const device = await renderAppWithReminder();
    await setAppState('background');
    jest.setSystemTime(new Date('2027-10-12T09:00'));
    expect(listDeliveredBodies()).toHaveLength(2);
    return device;
  }

  it('are cleared on foreground', async () => {
    await deliverTwoReminders();

    await setAppState('active');

    expect(listDeliveredBodies()).toEqual([]);
    expect(listPendingRequests()).toHaveLength(30);
  });

  it('are cleared at launch', async () => {
    const device = await deliverTwoReminders();

    await restartApp(device, createOverrides());

    expect(listDeliveredBodies()).toEqual([]);
  });
});

describe.each([
  ['a withdrawn permission', { permission: 'denied' }],
  ...(Platform.OS === 'android' ? [['a blocked channel', { isChannelBlocked: true }]] : []),
])('%s', (_description, systemChanges) => {
  async function blockNotifications() {
    await renderAppWithReminder();
    await pressButton('Settings');
    Object.assign(notificationSystem, systemChanges);
    await returnToForeground();
  }

  it('turns the reminder off and says why', async () => {
    await blockNotifications();

    expect(isReminderToggleOn()).toBe(false);
    expect(screen.getByText(DENIED_MESSAGE)).toBeOnTheScreen();
    expect(listPendingRequests()).toEqual([]);
  });

  it('keeps the reminder from being turned on', async () => {
    await blockNotifications();

    await setReminderToggle(true);

    expect(isReminderToggleOn()).toBe(false);
  });
});
