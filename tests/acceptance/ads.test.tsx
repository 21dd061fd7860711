import { screen, within } from '@testing-library/react-native';
import { useEffect } from 'react';
import { ScrollView, Text } from 'react-native';

import { createFakeAdSlot } from '../../dev/FakeAdSlot';
import { HouseAdSlot } from '../../src/components/platform/HouseAdSlot';
import type { AdSlotProps } from '../../src/components/platform/platformComponents';
import { allowConsoleOutput } from '../support/consoleGuard';
import { answerQuestion, answerQuestions, getButton, pressButton } from '../support/interactions';
import { advanceTime, renderApp } from '../support/renderApp';
import { queryAd } from '../support/serviceInteractions';
import { getQuestion } from '../support/testContent';
import { createReviewState } from '../support/testData';

const studyData = { reviewStates: [createReviewState('c1-001')] };
const { stem } = getQuestion('c1-001').en;

/** Misses the one due question and its repeat, so that Result has a list row. */
async function openResult() {
  await pressButton("Today's review");
  await answerQuestions(2, 'wrong');
  expect(screen.getByText('Missed questions')).toBeOnTheScreen();
}

function createDelayedAdSlot(delayMs: number) {
  return function DelayedAdSlot({ onLoad }: AdSlotProps) {
    useEffect(() => {
      const timer = setTimeout(onLoad, delayMs);
      return () => clearTimeout(timer);
    }, [onLoad]);
    return <Text>Ad placeholder</Text>;
  };
}

describe('ad placement', () => {
  it('shows an ad on Home', async () => {
    await renderApp();

    expect(queryAd()).toBeVisible();
  });

  it.each([
    { ownedProductId: undefined, expectedAdCount: 1 },
    { ownedProductId: 'unlock_all', expectedAdCount: 1 },
    { ownedProductId: 'unlock_all_no_ads', expectedAdCount: 0 },
  ] as const)(
    'shows $expectedAdCount on Result when ownedProductId is $ownedProductId',
    async ({ ownedProductId, expectedAdCount }) => {
      await renderApp({ studyData, ownedProductId });

      await openResult();

      expect(screen.queryAllByText('Ad placeholder')).toHaveLength(expectedAdCount);
    },
  );

  it.each([
    ['Quiz', ['Start new']],
    ['Chapter Detail', ['Fermentation basics']],
    ['Topic', ['Fermentation basics', 'Topic 1A']],
    ['Question View', ['Fermentation basics', 'Topic 1A', stem]],
    ['Random setup', ['Random']],
    ['Bookmarks', ['Bookmarks']],
    ['Weak spots', ['Weak spots']],
    ['Exam setup', ['Mock exam']],
    ['Exam', ['Mock exam', 'Start exam']],
    ['Search', ['Search']],
    ['Progress', ['Progress']],
    ['Settings', ['Settings']],
    ['About', ['Settings', 'About Kamosu']],
    ['Unlock', ['History, locked']],
  ])('shows no ad on %s', async (_screenName, buttonNames) => {
    await renderApp();

    for (const buttonName of buttonNames) await pressButton(buttonName);

    expect(queryAd()).toBeNull();
  });

  it("shows no ad with an answer's explanation", async () => {
    await renderApp();
    await pressButton('Start new');

    await answerQuestion('correct');

    expect(queryAd()).toBeNull();
  });
});

describe('ad loading', () => {
  it('gives no space to an ad that is still loading', async () => {
    await renderApp({ components: { AdSlot: createFakeAdSlot('slow') } });

    expect(screen.getByText('Ad placeholder', { includeHiddenElements: true })).not.toBeVisible();
  });

  it('shows an ad that loads before the timeout', async () => {
    await renderApp({ components: { AdSlot: createDelayedAdSlot(1000) } });

    await advanceTime(1000);

    expect(queryAd()).toBeVisible();
  });

  it('keeps a loaded ad after the timeout', async () => {
    await renderApp();

    await advanceTime(10_000);

    expect(queryAd()).toBeVisible();
  });

  it('silently drops an ad that would load after the timeout', async () => {
    await renderApp({ components: { AdSlot: createDelayedAdSlot(10_000) } });

    // Two steps: React renders the timeout only when the first act() ends.
    await advanceTime(5000);
    await advanceTime(5000);

    expect(queryAd()).toBeNull();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('silently unmounts a failed ad', async () => {
    await renderApp({ components: { AdSlot: createFakeAdSlot('failed') } });

    expect(screen.queryByText('Ad placeholder', { includeHiddenElements: true })).toBeNull();
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('an ad that throws', () => {
  function EffectFaultAdSlot({ onLoad }: AdSlotProps) {
    useEffect(() => {
      onLoad();
      throw new Error('Injected fault in an effect');
    }, [onLoad]);
    return <Text>Ad placeholder</Text>;
  }

  it.each([
    ['while rendering', createFakeAdSlot('throws')],
    ['in an effect', EffectFaultAdSlot],
  ])('%s collapses its slot and leaves Home usable', async (_description, AdSlot) => {
    allowConsoleOutput(/Injected fault/);

    await renderApp({ components: { AdSlot } });

    expect(getButton('Settings')).toBeOnTheScreen();
    expect(queryAd()).toBeNull();
  });
});

describe('HouseAdSlot', () => {
  function getLastScrollingText() {
    const focusedScrollView = screen.UNSAFE_getAllByType(ScrollView).at(-1)!;
    return within(focusedScrollView).getAllByText(/\w/).at(-1);
  }

  beforeEach(() => renderApp({ studyData, components: { AdSlot: HouseAdSlot } }));

  it('is labelled as an ad', () => {
    expect(getButton('Study without ads')).toHaveTextContent(/Ad · Kamosu/);
  });

  it('leads to Unlock', async () => {
    await pressButton('Study without ads');

    expect(screen.getByRole('radio', { name: /^All questions, no ads/ })).toBeChecked();
  });

  it("is the last item of Home's scrolling content", () => {
    expect(getLastScrollingText()).toHaveTextContent('Ad · Kamosu');
  });

  it("is the last item of Result's scrolling content", async () => {
    await openResult();

    expect(getLastScrollingText()).toHaveTextContent('Ad · Kamosu');
  });
});
