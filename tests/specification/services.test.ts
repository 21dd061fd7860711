import { screen } from '@testing-library/react-native';

import { bundledContent } from '../../src/state/services/bundledContent';
import { answerQuestions, pressButton } from '../support/interactions';
import { launchApp, renderApp } from '../support/renderApp';
import {
  buyProduct,
  DENIED_MESSAGE,
  enableReminder,
  getNextNotification,
  getOpenChapterCount,
  isReminderToggleOn,
  OFFLINE_MESSAGE,
  openUnlock,
  queryAd,
  renderAppAndDenyPrompt,
} from '../support/serviceInteractions';
import { createReviewStates } from '../support/studyLoop';
import { setTestContent } from '../support/testContent';
import { TODAY } from '../support/testData';
import { createTestDevice } from '../support/testDevice';

setTestContent(bundledContent);

describe('acceptance check 8: locked chapter', () => {
  it('opens Unlock from chapter 4', async () => {
    await renderApp();

    await pressButton('Around the world, locked');

    expect(screen.getByRole('heading', { name: 'Open all six chapters' })).toBeOnTheScreen();
  });

  it('lists only chapter 1 in Random setup', async () => {
    await renderApp();

    await pressButton('Random');

    expect(screen.getAllByRole('checkbox')).toHaveLength(1);
    expect(screen.getByRole('checkbox', { name: 'Fermentation basics' })).toBeOnTheScreen();
  });
});

describe('acceptance check 9: unlock-only purchase', () => {
  it('opens all chapters and keeps the ad', async () => {
    await renderApp();

    await buyProduct('unlock_all');

    expect(getOpenChapterCount()).toBe(6);
    expect(queryAd()).toBeOnTheScreen();
  });

  it('returns to the same state with a restore after a reinstall', async () => {
    const { billing } = await renderApp();
    await buyProduct('unlock_all');
    screen.unmount();
    // Offline at launch, so that the launch check cannot be what restores the purchase.
    billing.isOffline = true;
    await renderApp({ services: { billing } });
    billing.isOffline = false;
    expect(getOpenChapterCount()).toBe(1);

    await pressButton('Settings');
    await pressButton('Restore purchases');
    await pressButton('Go back');

    expect(getOpenChapterCount()).toBe(6);
    expect(queryAd()).toBeOnTheScreen();
  });
});

describe('acceptance check 10: bundle purchase', () => {
  it('opens all chapters and removes the ad', async () => {
    await renderApp();

    await buyProduct('unlock_all_no_ads');

    expect(getOpenChapterCount()).toBe(6);
    expect(queryAd()).toBeNull();
  });
});

describe('acceptance check 11: reminder', () => {
  it('schedules the due count at 20:00 when permission is granted', async () => {
    const reviewStates = createReviewStates(1, 3);
    const device = await renderApp({ studyData: { reviewStates } });

    await enableReminder();

    expect(isReminderToggleOn()).toBe(true);
    expect(device.reminders.schedule?.reminderTime).toBe('20:00');
    expect(getNextNotification(device)).toEqual({ fireDay: TODAY, text: '3 reviews due today' });
  });

  it('returns the toggle to off and shows the message when permission is denied', async () => {
    const { reminders } = await renderAppAndDenyPrompt();

    expect(isReminderToggleOn()).toBe(false);
    expect(screen.getByText(DENIED_MESSAGE)).toBeOnTheScreen();
    expect(reminders.schedule).toBeNull();
  });
});

describe('acceptance check 12: offline', () => {
  async function renderOfflineApp() {
    const device = await createTestDevice();
    device.billing.isOffline = true;
    await launchApp(device);
    return device;
  }

  it('completes and records a set', async () => {
    const { database } = await renderOfflineApp();

    await pressButton('Start new');
    await answerQuestions(10, 'correct');

    expect(screen.getByText('10/10')).toBeOnTheScreen();
    expect(database.getRows('AnswerLog')).toHaveLength(10);
  });

  it('shows the offline message for Buy', async () => {
    await renderOfflineApp();
    await openUnlock();

    await pressButton(/^Buy/);

    expect(screen.getByRole('alert')).toHaveTextContent(OFFLINE_MESSAGE);
  });
});
