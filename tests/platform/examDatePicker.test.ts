import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { confirmPickerValue, getPickerProps } from '../support/dateTimePicker';
import { getButton, pressButton, queryButton } from '../support/interactions';
import { advanceTime, renderApp, restartApp, waitForIdle } from '../support/renderApp';
import { tapControl } from '../support/taps';

const EXAM_DATE = '2027-10-23';

describe('setting the exam date', () => {
  it('is optional', async () => {
    await renderApp();

    expect(screen.queryByText(/to your exam/)).toBeNull();
  });

  it.each(['Settings', 'Progress'])('in %s starts the countdown on Home', async (screenName) => {
    await renderApp();
    await pressButton(screenName);
    await pressButton(/^Exam date/);

    await confirmPickerValue(`${EXAM_DATE}T00:00`);
    await pressButton('Go back');

    expect(screen.getByText('13 days to your exam')).toBeOnTheScreen();
  });

  it('survives a restart', async () => {
    const device = await renderApp();
    await pressButton('Settings');
    await pressButton(/^Exam date/);
    await confirmPickerValue('2028-02-29T00:00');

    await restartApp(device);
    await pressButton('Settings');

    expect(getButton(/^Exam date/)).toHaveTextContent(/Feb 29, 2028/);
  });

  it('can be undone in Settings', async () => {
    await renderApp({ studyData: { examDate: EXAM_DATE } });
    await pressButton('Settings');

    await pressButton('Remove exam date');
    await pressButton('Go back');

    expect(screen.queryByText(/to your exam/)).toBeNull();
  });
});

describe("a double tap on the picker's confirmation", () => {
  it.each([120, 250])('%d ms apart does not open the Reset dialog', async (intervalMs) => {
    await renderApp();
    await pressButton('Settings');
    await pressButton(/^Exam date/);

    await act(async () => {
      if (Platform.OS === 'ios') tapControl(getButton('Done'));
      else getPickerProps().onValueChange({ nativeEvent: { timestamp: Date.now() } }, new Date());
    });
    await advanceTime(intervalMs);
    tapControl(getButton('Reset progress'));
    await waitForIdle();

    expect(queryButton('Reset')).toBeNull();
  });
});
