import { act } from '@testing-library/react-native';
import {
  DeviceEventEmitter,
  Dimensions,
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
} from 'react-native';

import { answerQuestion, getButton } from '../support/interactions';
import { findAncestor, reportLayout, type TestElement } from '../support/layout';
import { getMemoField, renderNewSet, typeMemo } from '../support/studyLoop';

describe('a 15-line memo on a 375×667 screen with a 260-point keyboard', () => {
  async function renderLongMemo() {
    Dimensions.set({ window: { width: 375, height: 667, scale: 2, fontScale: 1 } });
    await renderNewSet();
    await answerQuestion('correct');
    typeMemo(Array.from({ length: 15 }, (_, index) => `Line ${index + 1}`).join('\n'));
  }

  async function showKeyboard() {
    const eventName = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
    const endCoordinates = { screenX: 0, screenY: 407, width: 375, height: 260 };
    await act(async () => DeviceEventEmitter.emit(eventName, { endCoordinates }));
  }

  it('scrolls inside a field that takes at most half the height above the keyboard', async () => {
    await renderLongMemo();

    const { style, multiline, scrollEnabled } = getMemoField().props;

    expect(multiline).toBe(true);
    expect(scrollEnabled).not.toBe(false);
    expect(StyleSheet.flatten(style).maxHeight).toBeLessThanOrEqual(203);
  });

  it('is scrolled whole into the viewport that the keyboard leaves', async () => {
    await renderLongMemo();
    const scrollView = findAncestor(getMemoField(), ScrollView)!;
    await reportLayout(getMemoField().parent!, 800, 180);

    await reportLayout(scrollView, 0, 250);

    const [{ y: scrollOffset }] = scrollView.instance.scrollTo.mock.lastCall;
    expect(scrollOffset).toBeLessThanOrEqual(800);
    expect(scrollOffset + 250).toBeGreaterThanOrEqual(980);
  });

  it.each([
    ['full screen', 667],
    ['split screen', 330],
  ])(
    'leaves "Next" pinned above the keyboard after opening in %s',
    async (_mode, initialHeight) => {
      await renderLongMemo();
      const screenView = findAncestor(getButton('Next'), KeyboardAvoidingView)!.find(
        (element: TestElement) => typeof element.type === 'string',
      );
      await reportLayout(screenView, 0, initialHeight);
      await reportLayout(screenView, 0, 667);

      await showKeyboard();

      expect(screenView).toHaveStyle({ paddingBottom: 260 });
      expect(findAncestor(getButton('Next'), ScrollView)).toBeUndefined();
    },
  );
});
