import IosDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { pressButton } from './interactions';
import { waitForIdle } from './renderApp';

export function getPickerProps() {
  return Platform.OS === 'ios'
    ? screen.UNSAFE_getByType(IosDateTimePicker).props
    : jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];
}

/** iOS reports every movement of the wheel. Android reports only the press of its OK button. */
export async function emitPickerChange(localTime: string) {
  const date = new Date(localTime);
  const nativeEvent = { timestamp: date.getTime(), utcOffset: -date.getTimezoneOffset() };
  await act(async () => getPickerProps().onValueChange({ nativeEvent }, date));
  await waitForIdle();
}

/** Selects and confirms the local date and time `localTime` in the open picker. */
export async function confirmPickerValue(localTime: string) {
  await emitPickerChange(localTime);
  if (Platform.OS === 'ios') await pressButton('Done');
}
