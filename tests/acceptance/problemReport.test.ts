import { screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { Share } from 'react-native';

import { createSystemProblemReports } from '../../src/state/services/systemProblemReports';
import { allowConsoleOutput } from '../support/consoleGuard';
import { pressButton } from '../support/interactions';
import { renderLesson } from '../support/lessons';
import { getHeading, renderQuestionView } from '../support/studyLoop';
import { createMemo } from '../support/testData';

jest.mock('expo-constants', () => ({
  __esModule: true,
  default: { expoConfig: { version: '2.3.4' } },
}));
jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));

const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

describe('"Report a problem" without a mail address', () => {
  const problemReports = createSystemProblemReports('');

  it('shares the question id and the app version, and no user data', async () => {
    const studyData = { memos: [createMemo('c1-002', 'Private memo')] };
    await renderQuestionView('c1-002', { problemReports, studyData });

    await pressButton('Report a problem');

    const subject = 'Kamosu: a problem with c1-002';
    const message = 'Question ID: c1-002\nKamosu version: 2.3.4\n\nWhat looks wrong?\n';
    expect(shareSpy.mock.calls).toEqual([[{ title: subject, message }, { subject }]]);
  });

  it('shares the lesson id from a lesson', async () => {
    await renderLesson('Lesson 1-2', { problemReports });

    await pressButton('Report a problem');

    expect(shareSpy.mock.lastCall?.[0].message).toMatch(/^Lesson ID: lesson-1-2\n.*2\.3\.4/);
  });

  it('says so when the share sheet does not open', async () => {
    allowConsoleOutput(/No share sheet/);
    shareSpy.mockRejectedValueOnce(new Error('No share sheet'));
    await renderQuestionView('c1-002', { problemReports });

    await pressButton('Report a problem');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn't open the share sheet/);
  });
});

describe('"Report a problem" with a mail address', () => {
  const problemReports = createSystemProblemReports('reports@example.com');

  it('opens a mail to that address', async () => {
    await renderQuestionView('c1-002', { problemReports });

    await pressButton('Report a problem');

    expect(openURL).toHaveBeenCalledWith(
      'mailto:reports@example.com?subject=Kamosu%3A%20a%20problem%20with%20c1-002' +
        '&body=Question%20ID%3A%20c1-002%0D%0AKamosu%20version%3A%202.3.4' +
        '%0D%0A%0D%0AWhat%20looks%20wrong%3F%0D%0A',
    );
  });

  it('shows the address and the details when no mail app opens', async () => {
    jest.mocked(openURL).mockRejectedValueOnce(new Error('No app handles mailto URLs'));
    await renderQuestionView('c1-002', { problemReports });

    await pressButton('Report a problem');

    expect(getHeading("Couldn't open a mail app")).toBeOnTheScreen();
    expect(screen.getByText('reports@example.com')).toBeOnTheScreen();
    expect(screen.getByText(/Question ID: c1-002\sKamosu version: 2\.3\.4/)).toBeOnTheScreen();
  });
});
