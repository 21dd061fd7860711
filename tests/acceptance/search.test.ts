import { fireEvent, screen, within } from '@testing-library/react-native';

import { lightColors } from '../../src/components/theme/tokens';
import { createFixedContent } from '../support/fixedContent';
import { getButton, pressButton, pressRadio } from '../support/interactions';
import { renderApp, setFontScale } from '../support/renderApp';
import { typeQuery } from '../support/search';
import { getMemoField } from '../support/studyLoop';
import { getQuestion, getTestBank, setTestContent } from '../support/testContent';
import { createBookmarks, createMemo, createReviewState } from '../support/testData';
import type { DeviceOptions } from '../support/testDevice';

const INTRO_MESSAGE = 'Find any lesson, term, question or memo, in English or Japanese.';
const NO_RESULTS_MESSAGE = 'Nothing matches. Try fewer words, or one of these.';
const HIGHLIGHT_STYLE = { backgroundColor: lightColors.accentMuted };

setTestContent(
  createFixedContent({
    'c1-001': { en: { explanation: 'The oven killed the yeast.' } },
    'c1-002': { en: { stem: 'It comes from fervere. What does that verb mean?' } },
    'c1-004': { termIds: ['koji'] },
    'c1-007': { en: { choices: ['Caramelization of leaf sugars', 'Mold', 'Yeast', 'Enzymes'] } },
    'c1-012': { en: { explanation: 'Aspergillus oryzae' } },
    'c1-014': { en: { explanation: 'Aspergillus sojae' } },
    'c1-019': { en: { explanation: 'Aspergillus luchuensis' } },
    'c1-020': { en: { explanation: 'Aspergillus niger' } },
    'c1-030': { en: { stem: 'Which is **NOT** a pickle?' } },
    'c1-033': { en: { stem: 'Why does the marinade (salted) soften meat?' } },
    'c1-046': {
      en: { stem: 'What makes the holes in Emmental?' },
      ja: { stem: 'エメンタールの穴' },
    },
    'c1-048': { en: { stem: 'What does malolactic conversion do?' } },
    'c4-030': { en: { explanation: 'Malolactic conversion softens wine.' } },
    'c4-042': { en: { stem: 'What is injera made from?' } },
  }),
);

const studyData = {
  reviewStates: [
    createReviewState('c1-002', { timesWrong: 1 }),
    createReviewState('c1-012', { timesWrong: 1 }),
    createReviewState('c1-020', { timesWrong: 0 }),
  ],
  memos: [
    createMemo('c1-001', 'Mnemonic: Emmental'),
    createMemo('c1-014', `99% sure it's "blue" [p.12]`),
    createMemo('c2-001', 'Flashcard'),
  ],
  bookmarks: createBookmarks(['c1-003', 'c1-019']),
};

async function renderSearch(options: DeviceOptions = {}) {
  await renderApp({ studyData, ...options });
  await pressButton(/^(Search|検索)$/);
}

/** The list is virtualized, so only the ids of its first rows are returned. */
function listResultIds() {
  const questions = getTestBank().questions;
  return screen
    .queryAllByRole('button', { name: /^Ch\. \d/ })
    .map((row) => questions.find(({ en }) => within(row).queryByText(en.stem))?.id);
}

describe('searching', () => {
  it.each([
    ['a stem', 'what does that verb mean', 'c1-002'],
    ['a choice', 'caramelization leaf', 'c1-007'],
    ['an explanation', 'oven killed', 'c1-001'],
    ['a term', 'koji', 'c1-004'],
    ['a memo', 'mnemonic', 'c1-001'],
    ['a percent sign', '99%', 'c1-014'],
    ['quotes', `it's "blue"`, 'c1-014'],
    ['square brackets', '[p.12]', 'c1-014'],
    ['an unclosed parenthesis', '(salted', 'c1-033'],
  ])('finds %s', async (_description, query, expectedId) => {
    await renderSearch();

    await typeQuery(query);

    expect(listResultIds()).toEqual([expectedId]);
  });

  it.each(['emm%tal', '"emmental"', '[e]mmental'])('treats %s as plain text', async (query) => {
    await renderSearch();

    await typeQuery(query);

    expect(screen.getByText(NO_RESULTS_MESSAGE)).toBeOnTheScreen();
  });

  it.each(['麹', 'こうじ', 'koji'])('finds the term 麹 by %s in Japanese', async (query) => {
    await renderSearch({ languageCode: 'ja' });

    await typeQuery(query);

    expect(screen.getByText(getQuestion('c1-004').ja.stem)).toBeOnTheScreen();
  });

  it('lists a stem match before an earlier question that matches elsewhere', async () => {
    await renderSearch();

    await typeQuery('emmental');

    expect(listResultIds()).toEqual(['c1-046', 'c1-001']);
  });

  it('narrows the results as the user types', async () => {
    await renderSearch();
    await typeQuery('emmen');
    expect(listResultIds()).toHaveLength(2);

    await typeQuery('emmental hole');

    expect(listResultIds()).toEqual(['c1-046']);
  });

  it.each([
    ['ＦＥＲＶ', 'ferv', 'en'],
    ['mnemonic', 'Mnemonic', 'en'],
    ['えめんたーる', 'エメンタール', 'ja'],
  ])('highlights the match of %s as written: %s', async (query, expectedText, languageCode) => {
    await renderSearch({ languageCode });

    await typeQuery(query);

    expect(screen.getByText(expectedText)).toHaveStyle(HIGHLIGHT_STYLE);
  });

  it("emphasizes the negation in a result's stem", async () => {
    await renderSearch();

    await typeQuery('pickle');

    expect(screen.getByText('NOT')).toHaveStyle({ textDecorationLine: 'underline' });
  });

  it('keeps the typed query when the text size changes', async () => {
    await renderSearch();
    await typeQuery('emmental');

    await setFontScale(1.3);

    expect(screen.getByRole('searchbox')).toHaveDisplayValue('emmental');
  });

  it('reflects a memo edited in the Question View of a result', async () => {
    await renderSearch();
    await typeQuery('mnemonic');
    await pressButton(/Mnemonic/);

    fireEvent.changeText(getMemoField(), 'A new mnemonic');
    await pressButton('Go back');

    expect(screen.getByText('A new mnemonic')).toBeOnTheScreen();
  });
});

describe('the search filters', () => {
  it.each([
    ['Missed', 'aspergillus', ['c1-012']],
    ['With memo', 'aspergillus', ['c1-014']],
    ['Bookmarked', 'aspergillus', ['c1-019']],
    ['Missed', '', ['c1-002', 'c1-012']],
    ['With memo', '', ['c1-001', 'c1-014']],
    ['Bookmarked', '', ['c1-003', 'c1-019']],
  ])('%s with the query "%s" lists %j', async (filterName, query, expectedIds) => {
    await renderSearch();
    await typeQuery(query);

    await pressRadio(filterName);

    expect(listResultIds()).toEqual(expectedIds);
  });

  it('offer a return to All when they match nothing', async () => {
    await renderSearch();
    await pressRadio('Missed');
    await typeQuery('mnemonic');

    await pressButton('Search everything');

    expect(screen.getByRole('radio', { name: 'All' })).toBeChecked();
    expect(listResultIds()).toEqual(['c1-001']);
  });
});

describe('matches in locked chapters', () => {
  it.each([
    ['malolactic', ['c1-048']],
    ['injera', []],
  ])('appear only as a count for %s, beside the results %j', async (query, expectedIds) => {
    await renderSearch();

    await typeQuery(query);

    expect(listResultIds()).toEqual(expectedIds);
    expect(getButton('1 match in locked chapters')).toBeOnTheScreen();
  });

  it('lead to Unlock, and are listed after the purchase', async () => {
    await renderSearch();
    await typeQuery('injera');

    await pressButton('1 match in locked chapters');
    await pressButton(/^Buy/);
    await pressButton('Done');

    expect(listResultIds()).toEqual(['c4-042']);
  });

  it('do not include memos', async () => {
    await renderSearch();

    await typeQuery('flashcard');

    expect(screen.getByText(NO_RESULTS_MESSAGE)).toBeOnTheScreen();
  });
});

describe('an empty query', () => {
  it.each([
    ['only spaces are typed', () => typeQuery(' \u3000')],
    ['the field is cleared', () => pressButton('Clear search')],
  ])('shows the introduction when %s', async (_description, clearQuery) => {
    await renderSearch();
    await typeQuery('emmental');

    await clearQuery();

    expect(screen.getByText(INTRO_MESSAGE)).toBeOnTheScreen();
  });

  it('offers suggestions that start a search', async () => {
    await renderSearch();

    await pressButton('koji');

    expect(screen.getByRole('searchbox')).toHaveDisplayValue('koji');
    expect(listResultIds()).toContain('c1-004');
  });
});
