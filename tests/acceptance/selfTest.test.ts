import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import type { Block } from '../../src/utils/content/block';
import { createFixedContent } from '../support/fixedContent';
import { getButton, pressButton } from '../support/interactions';
import {
  createLessonOverrides,
  createLocalizedText,
  isTextMasked,
  renderLesson,
} from '../support/lessons';
import { setFontScale, waitForIdle } from '../support/renderApp';
import { setTestContent } from '../support/testContent';

const cue = createLocalizedText('Cue');
const createKey = (name: string) => createLocalizedText(`Cue **${name}**`);

const FIGURES: Block[] = [
  { type: 'table', columns: [cue, cue], rows: [[cue, createKey('table')]] },
  {
    type: 'barChart',
    caption: cue,
    bars: [
      { label: createKey('barChart'), value: 1200 },
      { label: cue, value: 1.5 },
    ],
  },
  { type: 'steps', steps: [{ title: cue, text: cue, tag: createKey('steps') }] },
  { type: 'timeline', events: [{ label: cue, date: cue, text: createKey('timeline') }] },
  {
    type: 'regionDiagram',
    rows: [[{ name: cue, columnIndex: 5, columnSpan: 7, items: [createKey('regionDiagram')] }]],
  },
  {
    type: 'drawing',
    caption: cue,
    drawing: ["<circle r='9'/>"],
    labels: [{ x: 9, y: 9, text: createKey('drawing') }],
  },
  { type: 'comparison', items: [{ name: createKey('comparison'), text: cue }] },
  { type: 'keyPoints', points: [createKey('keyPoints')] },
];
const FIGURE_KEYS = FIGURES.map(({ type }) => type);
const PARAGRAPH: Block = {
  type: 'paragraph',
  text: createLocalizedText('Mix **[koji](koji)** and **salt** to [ferment](hakko).'),
};
const HIDDEN_PARAGRAPH = 'Mix (blank) and (blank) to ferment.';

setTestContent(createFixedContent(createLessonOverrides([PARAGRAPH, ...FIGURES])));

async function renderSelfTest() {
  await renderLesson();
  await pressButton('Test myself');
}

function getPhrase(text: string) {
  return screen.getByText(text, { includeHiddenElements: true });
}

async function pressPhrase(text: string) {
  fireEvent.press(getPhrase(text));
  await waitForIdle();
}

describe('a figure', () => {
  it('gives all values of a bar chart the same precision', async () => {
    await renderLesson();

    expect(screen.getByText('1,200.0')).toBeOnTheScreen();
  });

  it('changes from a table to a list at a large text size', async () => {
    await renderLesson();
    await setFontScale(1);
    expect(screen.UNSAFE_queryByProps({ role: 'table' })).not.toBeNull();

    await setFontScale(2);

    expect(screen.UNSAFE_queryByProps({ role: 'table' })).toBeNull();
    expect(screen.getByText('Cue table')).toBeOnTheScreen();
  });
});

describe('"Test myself"', () => {
  it.each([1, 2])('hides the key phrases of every figure at font scale %d', async (fontScale) => {
    await renderLesson();
    await setFontScale(fontScale);
    expect(FIGURE_KEYS.filter(isTextMasked)).toEqual([]);

    await pressButton('Test myself');

    expect(FIGURE_KEYS.filter(isTextMasked)).toEqual(FIGURE_KEYS);
  });

  it('changes only the colors of a phrase, so that nothing reflows', async () => {
    const getLayoutStyle = () => ({
      ...StyleSheet.flatten(getPhrase('salt').props.style),
      color: null,
      backgroundColor: null,
    });
    await renderLesson();
    const expectedStyle = getLayoutStyle();

    await pressButton('Test myself');

    expect(getLayoutStyle()).toEqual(expectedStyle);
  });

  it('reveals only the tapped phrase', async () => {
    await renderSelfTest();

    await pressPhrase('salt');

    expect(['koji', 'salt', 'table'].filter(isTextMasked)).toEqual(['koji', 'table']);
  });

  it('opens no term from a text that still has a hidden phrase', async () => {
    await renderSelfTest();

    await pressPhrase('koji');
    await pressPhrase('koji');

    expect(screen.queryByText(/Grain grown with mold/)).toBeNull();
  });

  it('gives a screen reader blanks in place of the hidden phrases', async () => {
    await renderSelfTest();

    expect(getButton(HIDDEN_PARAGRAPH)).toBeOnTheScreen();
    expect(screen.queryByText(/salt/)).toBeNull();
  });

  it.each(['accessibilityTap', 'accessibilityAction'])(
    'reveals and announces the first hidden phrase on %s',
    async (eventName) => {
      await renderSelfTest();

      fireEvent(getButton(HIDDEN_PARAGRAPH), eventName);

      expect(getButton('Mix koji and (blank) to ferment.')).toBeOnTheScreen();
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('koji');
    },
  );

  it('shows everything on "Show all", and hides it all again in the next test', async () => {
    await renderSelfTest();
    await pressPhrase('salt');

    await pressButton('Show all');
    expect(isTextMasked('koji')).toBe(false);
    await pressButton('Test myself');

    expect(isTextMasked('salt')).toBe(true);
  });
});
