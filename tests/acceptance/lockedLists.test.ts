import { screen } from '@testing-library/react-native';

import { BACKUP_TIMESTAMP, createBackupText } from '../support/backupData';
import { getButton, pressButton, pressRadio } from '../support/interactions';
import { importPickedFile, renderSettings } from '../support/settings';
import { createBookmarks, createMemo } from '../support/testData';

const PAID_IDS = ['c2-001', 'c3-001'];

/** Ends on Home. */
async function importOwnerBackup(bookmarkedIds = PAID_IDS) {
  const { backupFiles } = await renderSettings();
  const items = PAID_IDS.map((questionId) => ({ questionId, chosenIndex: null, isCorrect: false }));
  backupFiles.setPickedText(
    createBackupText({
      bookmarks: createBookmarks(bookmarkedIds),
      memos: PAID_IDS.map((questionId) => createMemo(questionId, 'Mnemonic')),
      examResults: [{ type: 'full', submittedAt: BACKUP_TIMESTAMP, durationMs: 60_000, items }],
    }),
  );
  await importPickedFile();
  await pressButton('Go back');
}

describe("an owner's backup on a free install", () => {
  it('has its memos counted instead of reported as unwritten', async () => {
    await importOwnerBackup();
    await pressButton('Search');

    await pressRadio('With memo');

    expect(getButton('2 memos kept in locked chapters')).toBeOnTheScreen();
    expect(screen.queryByText(/haven't written any memos/)).toBeNull();
  });

  it.each([
    ['alone', PAID_IDS],
    ['beside an open one', ['c1-001', ...PAID_IDS]],
    ['beside one that the bank lacks', ['c2-999', ...PAID_IDS]],
  ])(
    'has its locked bookmarks, %s, counted in a link to Unlock',
    async (_description, bookmarkedIds) => {
      await importOwnerBackup(bookmarkedIds);
      await pressButton('Bookmarks');

      await pressButton('2 bookmarks kept in locked chapters');

      expect(getButton(/^Buy/)).toBeOnTheScreen();
    },
  );

  it("has an exam result's locked misses counted", async () => {
    await importOwnerBackup();
    await pressButton('Mock exam');

    await pressButton(/Oct 9/);

    expect(getButton('2 missed questions kept in locked chapters')).toBeOnTheScreen();
  });
});
