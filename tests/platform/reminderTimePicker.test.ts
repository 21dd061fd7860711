import IosDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { confirmPickerValue, emitPickerChange, getPickerProps } from '../support/dateTimePicker';
import { getButton, pressButton } from '../support/interactions';
import { renderApp, restartApp, waitForIdle } from '../support/renderApp';
import { enableReminder, getNextNotification } from '../support/serviceInteractions';
import { renderSettings } from '../support/settings';
import { TODAY, TOMORROW } from '../support/testData';

const isIos = Platform.OS === 'ios';

async function confirmTime(time: string) {
  await pressButton('Reminder time');
  await confirmPickerValue(`${TODAY}T${time}`);
}

async function cancelPicker(unconfirmedTime: string) {
  if (isIos) {
    await emitPickerChange(`${TODAY}T${unconfirmedTime}`);
    await pressButton('Cancel');
  } else {
    const { value, onDismiss, onChange } = getPickerProps();
    // The deprecated onChange also fires on dismissal, with the original date.
    await act(async () => (onDismiss ? onDismiss() : onChange?.({ type: 'dismissed' }, value)));
    await waitForIdle();
  }
}

describe('the reminder time picker', () => {
  it('is the inline wheel on iOS and the system dialog on Android', async () => {
    await renderSettings();

    await pressButton('Reminder time');

    expect(screen.UNSAFE_queryAllByType(IosDateTimePicker)).toHaveLength(isIos ? 1 : 0);
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(isIos ? 0 : 1);
  });

  it('opens in time mode at the stored time', async () => {
    await renderSettings();
    await confirmTime('07:05');

    await pressButton('Reminder time');

    expect(getPickerProps()).toMatchObject({ mode: 'time', value: new Date(`${TODAY}T07:05`) });
  });

  it.each([
    ['00:00', TOMORROW],
    ['07:05', TOMORROW],
    ['23:59', TODAY],
  ])('at 09:00 reschedules for a confirmed %s, starting on %s', async (time, expectedFireDay) => {
    const device = await renderApp();
    await enableReminder();

    await confirmTime(time);

    expect(device.reminders.schedule?.reminderTime).toBe(time);
    expect(getNextNotification(device)?.fireDay).toBe(expectedFireDay);
  });

  it('keeps a confirmed time after a restart', async () => {
    const device = await renderSettings();
    await confirmTime('07:05');

    await restartApp(device);
    await pressButton('Settings');

    expect(getButton('Reminder time')).toHaveTextContent(/07:05/);
  });

  it('keeps the previous time when cancelled', async () => {
    const { reminders } = await renderApp();
    await enableReminder();
    await pressButton('Reminder time');

    await cancelPicker('07:05');

    expect(getButton('Reminder time')).toHaveTextContent(/20:00/);
    expect(reminders.schedule?.reminderTime).toBe('20:00');
  });

  it('neither prompts nor schedules while the reminder is off', async () => {
    const { reminders } = await renderSettings();

    await confirmTime('07:05');

    expect(reminders.promptCount).toBe(0);
    expect(reminders.schedule).toBeNull();
  });
});
