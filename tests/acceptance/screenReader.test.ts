import { fireEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { getButton } from '../support/interactions';
import { advanceTime, waitForIdle } from '../support/renderApp';
import {
  getHeading,
  renderBookmarks,
  renderQuestionView,
  runRemoveAction,
  typeMemo,
} from '../support/studyLoop';

describe('with a screen reader', () => {
  it('the escape gesture goes back one screen', async () => {
    await renderQuestionView('c1-001');

    fireEvent(getHeading('Explanation'), 'accessibilityEscape');
    await waitForIdle();

    expect(getHeading('Bookmarks')).toBeOnTheScreen();
  });

  it('a memo over the limit is announced', async () => {
    await renderQuestionView('c1-001');

    typeMemo('a'.repeat(1003));
    await waitForIdle();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Too long: the last 3 characters will not be saved.',
    );
  });

  it('"Undo" is still offered after 20 seconds', async () => {
    await renderBookmarks(['c1-001']);
    jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(true);

    await runRemoveAction('c1-001');
    await advanceTime(20_000);

    expect(getButton('Undo')).toBeOnTheScreen();
  });
});
