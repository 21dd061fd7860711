import { fireEvent, screen } from '@testing-library/react-native';

import { SAMPLE_STUDY_DATA } from '../support/backupData';
import { allowConsoleOutput } from '../support/consoleGuard';
import { getButton, pressButton } from '../support/interactions';
import { renderSettings } from '../support/settings';

const EXPECTED_FAILURE_TEXT =
  "Couldn't save the backup. Check your phone's free space and try again.";

const studyData = SAMPLE_STUDY_DATA;

describe('Save a backup', () => {
  it('shares one versioned, dated JSON file with all study data', async () => {
    const { backupFiles } = await renderSettings({ studyData });
    jest.setSystemTime(new Date('2027-10-10T01:30:00.000Z'));

    await pressButton('Save a backup');

    expect(backupFiles.sharedFiles.map(({ fileText }) => JSON.parse(fileText))).toEqual([
      {
        format: 'kamosu-backup',
        formatVersion: 2,
        createdAt: '2027-10-10T01:30:00.000Z',
        ...SAMPLE_STUDY_DATA,
      },
    ]);
  });

  it('names the file for the local day, not the UTC day', async () => {
    const { backupFiles } = await renderSettings({ studyData, now: '2027-10-10T00:30' });

    await pressButton('Save a backup');

    expect(backupFiles.sharedFiles[0]!.fileName).toBe('kamosu-backup-2027-10-10.json');
  });

  it('excludes entitlements', async () => {
    const { backupFiles, database } = await renderSettings({
      studyData,
      ownedProductId: 'unlock_all_no_ads',
    });

    await pressButton('Save a backup');

    expect(database.getRows('Entitlement')).toHaveLength(1);
    expect(backupFiles.sharedFiles[0]!.fileText).not.toMatch(/entitlement|unlock|noAds/i);
  });

  it('shares one file for a double tap', async () => {
    const { backupFiles } = await renderSettings({ studyData });

    fireEvent.press(getButton('Save a backup'));
    await pressButton(/Save a backup/);

    expect(backupFiles.sharedFiles).toHaveLength(1);
  });

  it('shows an error and shares no partial file when a read fails', async () => {
    allowConsoleOutput(/Injected fault/);
    const { backupFiles, database } = await renderSettings({ studyData });
    database.shouldFail = (sql) => sql.includes('FROM AnswerLog');

    await pressButton('Save a backup');

    expect(screen.getByRole('alert')).toHaveTextContent(EXPECTED_FAILURE_TEXT);
    expect(backupFiles.sharedFiles).toEqual([]);
  });

  it('shows an error when the file cannot be shared', async () => {
    allowConsoleOutput(/shareFile failed/);
    const { backupFiles } = await renderSettings({ studyData });
    backupFiles.shareFile = () => Promise.reject(new Error('shareFile failed'));

    await pressButton('Save a backup');

    expect(screen.getByRole('alert')).toHaveTextContent(EXPECTED_FAILURE_TEXT);
  });
});
