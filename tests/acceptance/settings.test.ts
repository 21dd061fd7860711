import { screen } from '@testing-library/react-native';

import { allowConsoleOutput } from '../support/consoleGuard';
import { getButton, pressButton } from '../support/interactions';
import { renderApp, restartApp } from '../support/renderApp';
import {
  enableReminder,
  getReminderToggle,
  isReminderToggleOn,
  setReminderToggle,
} from '../support/serviceInteractions';

describe('the reminder toggle in Settings', () => {
  it('starts off, at 20:00, without the permission message', async () => {
    await renderApp();

    await pressButton('Settings');

    expect(isReminderToggleOn()).toBe(false);
    expect(getButton('Reminder time')).toHaveTextContent(/20:00/);
    expect(screen.queryByText('Notifications are off for Kamosu')).toBeNull();
  });

  // Unlike View, Switch does not convert aria-label, and the native view ignores that prop.
  it('has an accessibilityLabel for screen readers', async () => {
    await renderApp();

    await pressButton('Settings');

    expect(getReminderToggle()).toHaveProp('accessibilityLabel', 'Daily reminder');
  });

  it('stays on after a restart', async () => {
    const device = await renderApp();
    await enableReminder();

    await restartApp(device);
    await pressButton('Settings');

    expect(isReminderToggleOn()).toBe(true);
  });

  it('cancels the schedule when turned off', async () => {
    const { reminders } = await renderApp();
    await enableReminder();

    await setReminderToggle(false);

    expect(isReminderToggleOn()).toBe(false);
    expect(reminders.schedule).toBeNull();
  });

  it('returns to off with an error when the write fails', async () => {
    allowConsoleOutput(/Injected fault/);
    const { database, reminders } = await renderApp();
    database.shouldFail = (sql) => sql.includes('Settings');

    await enableReminder();

    expect(isReminderToggleOn()).toBe(false);
    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn't save that/);
    expect(reminders.schedule).toBeNull();
  });
});

describe('the Unlock entry in Settings', () => {
  beforeEach(async () => {
    await renderApp();
    await pressButton('Settings');
  });

  it('opens Unlock', async () => {
    await pressButton('Unlock all questions');

    expect(screen.getByRole('heading', { name: 'Open all six chapters' })).toBeOnTheScreen();
  });

  it('reads "Owned" on the return from buying the bundle', async () => {
    await pressButton('Unlock all questions');
    await pressButton(/^Buy/);

    await pressButton('Done');

    expect(getButton('All questions, no ads')).toHaveTextContent(/Owned/);
  });
});
