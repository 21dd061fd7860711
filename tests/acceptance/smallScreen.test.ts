import { screen } from '@testing-library/react-native';
import { Dimensions, ScrollView, StyleSheet } from 'react-native';

import { createFixedContent } from '../support/fixedContent';
import { pressButton } from '../support/interactions';
import { listAncestors } from '../support/layout';
import { renderBookmarks } from '../support/studyLoop';
import { setTestContent } from '../support/testContent';

const LONG_CHOICE = 'Enzymes of the koji mold break the starch of steamed rice down into glucose';

setTestContent(createFixedContent({ 'c1-001': { en: { choices: [LONG_CHOICE, 'B', 'C', 'D'] } } }));

describe('a long choice at 200% text on a screen 320 points wide', () => {
  async function renderLongChoice() {
    Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale: 2 } });
    await renderBookmarks(['c1-001']);
    await pressButton('Study bookmarks');
    return screen.getByText(LONG_CHOICE);
  }

  it('is scaled in full, with no line limit', async () => {
    const { props } = await renderLongChoice();

    expect(props.allowFontScaling).not.toBe(false);
    expect(props.maxFontSizeMultiplier).toBeGreaterThanOrEqual(2);
    expect(props.numberOfLines).toBeUndefined();
  });

  it('wraps in scrolling content with no height limit', async () => {
    const choiceText = await renderLongChoice();

    const ancestors = listAncestors(choiceText);
    const scrollViewIndex = ancestors.findIndex((ancestor) => ancestor.type === ScrollView);
    const heightLimits = ancestors
      .slice(0, scrollViewIndex)
      .map((ancestor) => StyleSheet.flatten(ancestor.props.style))
      .flatMap((style) => style?.height ?? style?.maxHeight ?? []);

    expect(choiceText).toHaveStyle({ flexShrink: 1 });
    expect(scrollViewIndex).not.toBe(-1);
    expect(heightLimits).toEqual([]);
  });
});
