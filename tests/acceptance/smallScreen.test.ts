import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  DeviceEventEmitter,
  Dimensions,
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
} from 'react-native';

import { answerQuestion, getButton, pressButton } from '../support/interactions';
import { waitForIdle } from '../support/renderApp';
import { getMemoField, renderBookmarks, renderNewSet, typeMemo } from '../support/studyLoop';
import { banks } from '../support/testData';

// Jest computes no layout. These tests supply the native measurements and assert the response.

type TestElement = ReturnType<typeof screen.getByText>;

function listAncestors(element: TestElement): TestElement[] {
  return element.parent ? [element.parent, ...listAncestors(element.parent)] : [];
}

function findAncestor(element: TestElement, componentType: unknown) {
  return listAncestors(element).find((ancestor) => ancestor.type === componentType);
}

/** The event goes to the nearest onLayout handler at or above `element`. */
async function reportLayout(element: TestElement, y: number, height: number) {
  const nativeEvent = { layout: { x: 0, y, width: 375, height } };
  fireEvent(element, 'layout', { nativeEvent, persist: () => {} });
  await waitForIdle();
}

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

  it('leaves "Next" pinned above the keyboard', async () => {
    await renderLongMemo();
    const screenView = findAncestor(getButton('Next'), KeyboardAvoidingView)!.find(
      (element: TestElement) => typeof element.type === 'string',
    );
    await reportLayout(screenView, 0, 667);

    await showKeyboard();

    expect(screenView).toHaveStyle(
      Platform.OS === 'ios' ? { paddingBottom: 260 } : { height: 407 },
    );
    expect(findAncestor(getButton('Next'), ScrollView)).toBeUndefined();
  });
});

describe('the longest choice at 200% text on a screen 320 points wide', () => {
  async function renderLongestChoice() {
    const { id, text } = banks.en.questions
      .flatMap((question) => question.choices.map((choice) => ({ id: question.id, text: choice })))
      .sort((first, second) => second.text.length - first.text.length)[0]!;
    Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale: 2 } });
    await renderBookmarks([id], { ownedProductId: 'unlock_all' });
    await pressButton('Study bookmarks');
    return screen.getByText(text);
  }

  it('is scaled in full, with no line limit', async () => {
    const { props } = await renderLongestChoice();

    expect(props.allowFontScaling).not.toBe(false);
    expect(props.maxFontSizeMultiplier).toBeGreaterThanOrEqual(2);
    expect(props.numberOfLines).toBeUndefined();
  });

  it('wraps in scrolling content with no height limit', async () => {
    const choiceText = await renderLongestChoice();

    const ancestors = listAncestors(choiceText);
    const scrollViewIndex = ancestors.findIndex((ancestor) => ancestor.type === ScrollView);
    const heightLimits = ancestors
      .slice(0, scrollViewIndex)
      .map((ancestor) => StyleSheet.flatten(ancestor.props.style))
      .flatMap((style) => style?.height ?? style?.maxHeight ?? []);

    expect(choiceText).toHaveStyle({ flex: 1 });
    expect(scrollViewIndex).not.toBe(-1);
    expect(heightLimits).toEqual([]);
  });
});
