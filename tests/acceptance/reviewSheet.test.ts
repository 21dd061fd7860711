import { screen } from '@testing-library/react-native';

import { createAnswers, replayAnswers } from '../support/answerHistory';
import { createFixedContent } from '../support/fixedContent';
import { getButton, getDisplayedQuestion, pressButton, pressRadio } from '../support/interactions';
import { isTextMasked } from '../support/lessons';
import { renderApp } from '../support/renderApp';
import { getHeading, renderBookmarks } from '../support/studyLoop';
import { getTestBank, setTestContent } from '../support/testContent';
import { createBookmarks, createMemo, TODAY } from '../support/testData';
import type { DeviceOptions } from '../support/testDevice';
import { getTextContent } from '../support/textContent';

const FIRST_ANSWER = 'Choice c1-001/2';
const SECOND_ANSWER = 'Choice c1-002/3';

setTestContent(createFixedContent({ 'c1-003': { en: { stem: 'Which is **NOT** true?' } } }));

async function renderWeakSheet(weakIds: string[], options: DeviceOptions = {}) {
  const history = replayAnswers(createAnswers(weakIds, 'wrong', [-1]));
  const device = await renderApp({ ...options, studyData: { ...history, ...options.studyData } });
  await pressButton('Weak spots');
  await pressButton(/^Review sheet/);
  return device;
}

describe('the review sheet', () => {
  it('lists the weak spots by chapter, with their answers', async () => {
    await renderWeakSheet(['c3-001', 'c1-001'], { ownedProductId: 'unlock_all' });

    const texts = screen.getAllByText(/^(Stem|Choice|Fermentation basics|Regional Japan)/);

    expect(texts.map(getTextContent)).toEqual([
      'Fermentation basics',
      'Stem c1-001',
      FIRST_ANSWER,
      'Regional Japan',
      'Stem c3-001',
      'Choice c3-001/2',
    ]);
  });

  it('shows a memo as it was typed', async () => {
    await renderWeakSheet(['c1-001'], {
      studyData: { memos: [createMemo('c1-001', '**a** [b](c)')] },
    });

    expect(screen.getByText('**a** [b](c)')).toBeOnTheScreen();
  });

  it('adds the explanation only to a negated stem', async () => {
    await renderWeakSheet(['c1-001', 'c1-003']);

    expect(screen.getByText(/^Explanation/)).toHaveTextContent('Explanation c1-003');
  });

  it('opens from Bookmarks on the bookmarks', async () => {
    await renderBookmarks(['c1-002']);

    await pressButton(/^Review sheet/);

    expect(screen.getByText('1 bookmark, about 1 minute')).toBeOnTheScreen();
    expect(screen.getByText(SECOND_ANSWER)).toBeOnTheScreen();
  });

  it('opens a question', async () => {
    await renderWeakSheet(['c1-001']);

    await pressButton(/^Stem c1-001/);

    expect(screen.getByText('Explanation c1-001')).toBeOnTheScreen();
  });

  it('starts a set of what it lists', async () => {
    await renderWeakSheet(['c1-001'], { studyData: { bookmarks: createBookmarks(['c1-002']) } });
    await pressRadio('Bookmarks');

    await pressButton('Practice');

    expect(getDisplayedQuestion().id).toBe('c1-002');
  });

  it('renders only the first rows of 300', async () => {
    const weakIds = getTestBank().questions.map(({ id }) => id);

    await renderWeakSheet(weakIds, { ownedProductId: 'unlock_all' });

    expect(screen.getByText('300 weak spots, about 75 minutes')).toBeOnTheScreen();
    expect(screen.getAllByText(/^Choice/).length).toBeLessThan(20);
  });
});

describe('"Test myself" on the review sheet', () => {
  it('hides answers and memos, also from screen readers', async () => {
    await renderWeakSheet(['c1-001'], { studyData: { memos: [createMemo('c1-001', 'A hint')] } });

    await pressButton('Test myself');

    expect(isTextMasked(FIRST_ANSWER)).toBe(true);
    expect(screen.queryByText(FIRST_ANSWER)).toBeNull();
    expect(screen.queryByText('A hint')).toBeNull();
  });

  it('reveals only the pressed answer', async () => {
    await renderWeakSheet(['c1-001', 'c1-002']);
    await pressButton('Test myself');

    await pressButton('Stem c1-001 (blank)');

    expect([FIRST_ANSWER, SECOND_ANSWER].map(isTextMasked)).toEqual([false, true]);
  });

  it("hides the key points' key phrases", async () => {
    await renderWeakSheet(['c1-001']);
    await pressRadio('Key points');

    await pressButton('Test myself');

    expect(getButton('(blank) point 1-1')).toBeOnTheScreen();
  });
});

describe("a free user's review sheet", () => {
  it('counts the locked weak spots without showing them', async () => {
    await renderWeakSheet(['c1-001', 'c2-001', 'c2-002']);

    expect(screen.queryByText(/c2-00/)).toBeNull();
    expect(getButton('2 weak spots kept in locked chapters')).toBeOnTheScreen();
  });

  it('says that nothing is lost when every bookmark is locked', async () => {
    await renderWeakSheet(['c1-001'], { studyData: { bookmarks: createBookmarks(['c2-001']) } });

    await pressRadio('Bookmarks');

    expect(screen.getByText(/^Nothing is lost/)).toBeOnTheScreen();
  });

  it('has the key points of chapter 1 only', async () => {
    await renderWeakSheet(['c1-001']);

    await pressRadio('Key points');

    expect(screen.getByText('5 key points, about 1 minute')).toBeOnTheScreen();
    expect(getButton('Unlock the key points of 25 more lessons')).toBeOnTheScreen();
  });

  it('leads from an empty list to the key points', async () => {
    await renderWeakSheet(['c1-001']);
    await pressRadio('Bookmarks');
    expect(screen.getByText(/^No bookmarks yet/)).toBeOnTheScreen();

    await pressButton('Read the key points');

    expect(getHeading('Lesson 1-1')).toBeOnTheScreen();
  });
});

describe('the review sheet on exam day', () => {
  const bookmarks = createBookmarks(['c1-002']);

  it.each([
    ['Weak spots', { bookmarks, ...replayAnswers(createAnswers(['c1-001'], 'wrong', [-1])) }],
    ['Bookmarks', { bookmarks }],
    ['Key points', {}],
  ])('opens from Home on %s, the first list with entries', async (expectedName, studyData) => {
    await renderApp({ studyData: { examDate: TODAY, ...studyData } });

    await pressButton('Review sheet');

    expect(getHeading('Your exam is today')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: expectedName })).toBeChecked();
  });
});
