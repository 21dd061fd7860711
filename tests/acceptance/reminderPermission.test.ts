import { screen } from '@testing-library/react-native';

import { allowConsoleOutput } from '../support/consoleGuard';
import { pressButton } from '../support/interactions';
import { renderApp, restartApp } from '../support/renderApp';
import {
  DENIED_MESSAGE,
  enableReminder,
  isReminderToggleOn,
  renderAppAndDenyPrompt,
  returnToForeground,
  setReminderToggle,
} from '../support/serviceInteractions';

async function renderAppAndWithdrawPermission() {
  const device = await renderApp();
  await enableReminder();
  await device.reminders.setPermission('denied');
  return device;
}

describe('the permission prompt', () => {
  it('is not shown at launch, on foreground or on opening Settings', async () => {
    const { reminders } = await renderApp();

    await returnToForeground();
    await pressButton('Settings');

    expect(reminders.promptCount).toBe(0);
  });

  it('is shown when the toggle is turned on', async () => {
    const { reminders } = await renderApp();

    await enableReminder();

    expect(reminders.promptCount).toBe(1);
  });

  it('is not shown when the toggle is turned off', async () => {
    const { reminders } = await renderApp();
    await enableReminder();
    reminders.promptCount = 0;

    await setReminderToggle(false);

    expect(reminders.promptCount).toBe(0);
  });

  it('holds the toggle on, with nothing scheduled, until it is answered', async () => {
    const { reminders } = await renderApp();
    jest.spyOn(reminders, 'requestPermission').mockReturnValue(new Promise(() => {}));

    await enableReminder();

    expect(isReminderToggleOn()).toBe(true);
    expect(reminders.schedule).toBeNull();
  });

  it('leaves the toggle off and shows an error when the request rejects', async () => {
    allowConsoleOutput(/Injected fault/);
    const { reminders } = await renderApp();
    jest.spyOn(reminders, 'requestPermission').mockRejectedValue(new Error('Injected fault'));

    await enableReminder();

    expect(isReminderToggleOn()).toBe(false);
    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn't update your reminder/);
  });
});

describe('the message for a denied permission', () => {
  it('opens the system settings', async () => {
    const { openSystemSettings } = await renderAppAndDenyPrompt();

    await pressButton('Open system settings');

    expect(openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('shows an error when the system settings cannot be opened', async () => {
    allowConsoleOutput(/Injected fault/);
    const { openSystemSettings } = await renderAppAndDenyPrompt();
    openSystemSettings.mockRejectedValue(new Error('Injected fault'));

    await pressButton('Open system settings');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn't open settings/);
  });

  it('disappears once permission is granted in the system settings', async () => {
    const { reminders } = await renderAppAndDenyPrompt();
    await reminders.setPermission('granted');

    await returnToForeground();

    expect(screen.queryByText(DENIED_MESSAGE)).toBeNull();
  });
});

describe('a withdrawn permission', () => {
  // Android reports `undetermined` for a withdrawn permission that it can prompt for again.
  it.each(['denied', 'undetermined'] as const)(
    'turns the toggle off and shows the message when it reads %s on foreground',
    async (permission) => {
      const { reminders } = await renderApp();
      await enableReminder();
      await reminders.setPermission(permission);

      await returnToForeground();

      expect(isReminderToggleOn()).toBe(false);
      expect(screen.getByText(DENIED_MESSAGE)).toBeOnTheScreen();
    },
  );

  it('cancels the schedule', async () => {
    const { reminders } = await renderAppAndWithdrawPermission();

    await returnToForeground();

    expect(reminders.schedule).toBeNull();
  });

  it('is reported on Home at launch', async () => {
    const device = await renderAppAndWithdrawPermission();

    await restartApp(device);

    expect(screen.getByRole('alert')).toHaveTextContent(
      "Your reminder is off because notifications aren't allowed.",
    );
  });

  it('links to the system settings from its toast', async () => {
    const { openSystemSettings } = await renderAppAndWithdrawPermission();
    await returnToForeground();

    await pressButton('Allow');

    expect(openSystemSettings).toHaveBeenCalledTimes(1);
  });
});
