import { fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createPaperResult } from '../support/examResults';
import { createFixedContent, listIdRange } from '../support/fixedContent';
import { getButton, pressButton, pressRadio, queryButton } from '../support/interactions';
import { renderApp, setFontScale, waitForIdle } from '../support/renderApp';
import { typeQuery } from '../support/search';
import { setTestContent } from '../support/testContent';
import { createBookmarks, createMemo, createReviewState } from '../support/testData';
import type { DeviceOptions } from '../support/testDevice';

const KOJI_SUMMARY = '1 term · 1 lesson · 5 questions';

setTestContent(
  createFixedContent({
    ...Object.fromEntries(listIdRange(1, 11, 15).map((id) => [id, { termIds: ['koji'] }])),
    'lesson-1-2': { introduction: { en: 'Meet **[koji](koji)**.', ja: '**[麹](koji)**の話。' } },
    'c1-003': {
      en: {
        choices: ['To boil', 'To ripen', 'To rot', 'To sour'],
        choiceNotes: [null, 'That is maturare.', 'That is putrere.', 'That is acescere.'],
      },
    },
    'p1-c1-01': { en: { stem: 'What is injera made from?' } },
  }),
);

async function renderSearch(query: string, options: DeviceOptions = {}) {
  await renderApp(options);
  await pressButton(/^(Search|検索)$/);
  await typeQuery(query);
}

function countQuestionRows() {
  return screen.queryAllByText(/^Stem c/).length;
}

describe('the result groups', () => {
  beforeEach(() => setFontScale(1));

  it('are counted above the results', async () => {
    await renderSearch('kouji', { studyData: { memos: [createMemo('c1-001', 'Buy 糀')] } });

    expect(screen.getByText(`${KOJI_SUMMARY} · 1 memo`)).toBeOnTheScreen();
  });

  it('show three rows until "Show all" is pressed', async () => {
    await renderSearch('koji');
    expect(countQuestionRows()).toBe(3);

    await pressButton('Show all 5 questions');

    expect(countQuestionRows()).toBe(5);
  });

  it.each([
    ['"All results"', () => pressButton('All results')],
    ['a new query', () => typeQuery('麹')],
  ])('return after %s', async (_description, closeGroup) => {
    await renderSearch('koji');
    await pressButton('Show all 5 questions');

    await closeGroup();

    expect(screen.getByText(KOJI_SUMMARY)).toBeOnTheScreen();
  });

  it('replace a spinner when the query was typed before the index was ready', async () => {
    await renderApp();
    fireEvent.press(getButton('Search'));
    fireEvent.changeText(screen.getByRole('searchbox'), 'koji');
    expect(screen.getByLabelText(/^Loading/)).toBeOnTheScreen();

    await waitForIdle();

    expect(screen.getByText(KOJI_SUMMARY)).toBeOnTheScreen();
  });

  it('show no romaji in Japanese, even for a query in romaji', async () => {
    await renderSearch('kouji', { languageCode: 'ja' });

    expect(screen.getAllByText('麹（こうじ）')).toHaveLength(3);
    expect(screen.queryByText(/k[oō]u?ji/i)).toBeNull();
  });
});

describe('a result', () => {
  it("opens a term's sheet", async () => {
    await renderSearch('grain');

    await pressButton(/Grain grown with mold/);

    expect(screen.getByText('糀')).toBeOnTheScreen();
  });

  it('opens a lesson at the matching section', async () => {
    await renderSearch('key point');

    await pressButton(/Key point 1-3/);
    await waitForIdle();

    expect(screen.getByText('Introduction 1-3')).toBeOnTheScreen();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Second section 1-3',
    );
  });

  it('opens a topic', async () => {
    await renderSearch('topic 1c');

    await pressButton(/Topic 1C/);

    expect(screen.getByText('Stem c1-021')).toBeOnTheScreen();
  });

  it.each([
    ['boil', 'Answer'],
    ['ripen', 'Wrong choice'],
    ['maturare', 'About a wrong choice'],
  ])('labels the match of %s as "%s"', async (query, expectedLabel) => {
    await renderSearch(query);

    expect(within(getButton(/Stem c1-003/)).getByText(expectedLabel)).toBeOnTheScreen();
  });
});

describe('locked content', () => {
  it.each([
    ['term', 'soybean paste'],
    ['topic', 'topic 2c'],
  ])('is only counted when a %s matches', async (_type, query) => {
    await renderSearch(query);

    expect(getButton('1 match in locked chapters')).toBeOnTheScreen();
    expect(screen.getByText('Nothing matches in your open chapter.')).toBeOnTheScreen();
  });

  it('is only counted when lessons match', async () => {
    await renderSearch('paragraph');

    expect(screen.getAllByText(/^Paragraph \d/)).toHaveLength(5);
    expect(getButton('25 matches in locked chapters')).toBeOnTheScreen();
  });

  it.each([
    ['Missed', '1 missed question kept in locked chapters'],
    ['With memo', '1 memo kept in locked chapters'],
    ['Bookmarked', '2 bookmarks kept in locked chapters'],
  ])('is counted under the filter %s, and leads to Unlock', async (filterName, expectedLabel) => {
    const studyData = {
      reviewStates: [createReviewState('c2-001', { timesWrong: 1 })],
      memos: [createMemo('c2-001', 'Flashcard')],
      bookmarks: createBookmarks(['c2-001', 'c3-001']),
    };
    await renderSearch('', { studyData });

    await pressRadio(filterName);
    expect(screen.queryByText(/^You haven/)).toBeNull();
    await pressButton(expectedLabel);

    expect(getButton(/^Buy/)).toBeOnTheScreen();
  });
});

describe("a paper's question", () => {
  it.each([
    { ownedProductId: 'unlock_all', expectedName: /injera/ },
    { ownedProductId: undefined, expectedName: /^1 match in locked/ },
  ] as const)(
    'is found once submitted, with the product $ownedProductId',
    async ({ ownedProductId, expectedName }) => {
      await renderSearch('injera', {
        ownedProductId,
        studyData: { examResults: [createPaperResult(1, 70)] },
      });

      expect(getButton(expectedName)).toBeOnTheScreen();
    },
  );

  it.each(['unlock_all', undefined] as const)(
    'is neither listed nor counted before, with the product %s',
    async (ownedProductId) => {
      await renderSearch('injera', { ownedProductId });

      expect(queryButton(/injera|locked/)).toBeNull();
      expect(screen.getByText(/^Nothing matches\. Try/)).toBeOnTheScreen();
    },
  );
});
