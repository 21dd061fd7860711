import { screen } from '@testing-library/react-native';

import { confirmPickerValue } from '../support/dateTimePicker';
import { getButton, pressButton } from '../support/interactions';
import { renderApp, restartApp } from '../support/renderApp';

const EXAM_DATE = '2027-10-23';

describe('setting the exam date', () => {
  it('is optional', async () => {
    await renderApp();

    expect(screen.queryByText(/your exam|on pace/i)).toBeNull();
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

    expect(screen.queryByText(/your exam|on pace/i)).toBeNull();
  });
});
