import { exportFileText, importFileText, openStores } from './headlessApp';
import { exportBackup } from '../../src/state/actions/backup';
import { saveMemo } from '../../src/state/actions/memos';
import { BACKUP_TIMESTAMP, createBackupText } from '../support/backupData';
import { createTestDevice, type DeviceOptions } from '../support/testDevice';

const MEMO_PREFIX = '麹'.repeat(999);

async function openApp(options?: DeviceOptions) {
  const device = await createTestDevice(options);
  return { device, stores: await openStores(device) };
}

describe('a memo of 999 characters and a lone surrogate', () => {
  const memo = { questionId: 'c1-001', text: `${MEMO_PREFIX}\uD83C`, updatedAt: BACKUP_TIMESTAMP };
  const expectedRows = [{ text: `${MEMO_PREFIX}\uFFFD` }];

  it('is stored as 1,000 characters when typed', async () => {
    const { device, stores } = await openApp();

    await saveMemo(stores, memo.questionId, memo.text);

    expect(device.database.getRows('Memo')).toMatchObject(expectedRows);
  });

  it('is stored as 1,000 characters when imported', async () => {
    const app = await openApp();

    await importFileText(app, createBackupText({ memos: [memo] }));

    expect(app.device.database.getRows('Memo')).toMatchObject(expectedRows);
  });

  it('survives a backup round trip when an earlier release stored it', async () => {
    const app = await openApp({ studyData: { memos: [memo] } });

    await importFileText(app, await exportFileText(app));

    expect(app.device.database.getRows('Memo')).toMatchObject(expectedRows);
  });
});

describe('an export over 50 MB', () => {
  it('says so, and shares no file that could not be loaded', async () => {
    const { device, stores } = await openApp();
    // 51 MB as UTF-8, but only 17 million UTF-16 code units.
    device.database.selectRows(
      `WITH RECURSIVE Sequence(id) AS (SELECT 1 UNION ALL SELECT id + 1 FROM Sequence LIMIT 17000)
       INSERT INTO Memo (questionId, text, updatedAt) SELECT 'c9-' || id, ?, ? FROM Sequence`,
      [MEMO_PREFIX, BACKUP_TIMESTAMP],
    );

    await exportBackup(stores, 'shareSheet', () => {});

    expect(device.backupFiles.sharedFiles.length).toBe(0);
    expect(stores.toast.getState().toast?.text).toMatch(/larger than 50 MB/);
  });
});
