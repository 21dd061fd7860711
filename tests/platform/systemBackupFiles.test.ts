import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { systemBackupFiles } from '../../src/state/services/systemBackupFiles';
import { BACKUP_TIMESTAMP, createBackupText, SAMPLE_STUDY_DATA } from '../support/backupData';
import { allowConsoleOutput } from '../support/consoleGuard';
import { pressButton, queryButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { importPickedFile, resetProgress } from '../support/settings';

// jest-expo backs expo-file-system with an in-memory file system.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

/** 麹 in Shift_JIS. */
const SHIFT_JIS_BYTES = Buffer.from([0x8d, 0x8d]);

async function renderSettingsOnSystemFiles() {
  const services = { backupFiles: systemBackupFiles };
  const device = await renderApp({ studyData: SAMPLE_STUDY_DATA, services });
  await pressButton('Settings');
  return device;
}

function setPickedFile({ uri, name }: { uri: string; name: string }) {
  const assets = [{ uri, name, lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
}

describe('a backup sent through the share sheet', () => {
  it('restores every row after a reset', async () => {
    const { database } = await renderSettingsOnSystemFiles();
    const expectedTables = database.dumpTables();
    await pressButton('Save a backup');
    if (Platform.OS === 'android') await pressButton(/Send to another app/);
    await resetProgress();
    setPickedFile(new File(jest.mocked(shareAsync).mock.lastCall![0]));

    await importPickedFile();

    expect(database.dumpTables()).toEqual(expectedTables);
  });
});

describe('a backup re-saved as Shift_JIS', () => {
  it('is refused with its cause', async () => {
    await renderSettingsOnSystemFiles();
    const text = SHIFT_JIS_BYTES.toString('latin1');
    const memos = [{ questionId: 'c1-001', text, updatedAt: BACKUP_TIMESTAMP }];
    const file = new File(Paths.cache, 'shift-jis.json');
    file.write(Uint8Array.from(Buffer.from(createBackupText({ memos }), 'latin1')));
    setPickedFile(file);

    await pressButton('Load a backup');

    expect(queryButton('Replace')).not.toBeOnTheScreen();
    expect(screen.getByText(/another text encoding, such as Shift_JIS/)).toBeOnTheScreen();
  });
});

if (Platform.OS === 'android') {
  describe('Save to this phone', () => {
    const outputDirectory = new Directory(Paths.document, 'Documents');
    const pickDirectorySpy = jest.spyOn(Directory, 'pickDirectoryAsync');

    beforeEach(() => {
      outputDirectory.create();
      pickDirectorySpy.mockResolvedValue(outputDirectory);
    });
    afterEach(() => outputDirectory.delete());

    async function saveToPhone() {
      const device = await renderSettingsOnSystemFiles();
      await pressButton('Save a backup');
      await pressButton(/Save to this phone/);
      return device;
    }

    it('writes a file to the picked directory that restores every row', async () => {
      const { database } = await saveToPhone();
      const expectedTables = database.dumpTables();
      await resetProgress();
      setPickedFile(new File(outputDirectory, 'kamosu-backup-2027-10-10.json'));

      await importPickedFile();

      expect(database.dumpTables()).toEqual(expectedTables);
    });

    it('confirms the save', async () => {
      await saveToPhone();

      expect(screen.getByRole('alert')).toHaveTextContent('Backup saved');
    });

    it('reports nothing when the picker is cancelled', async () => {
      const error = new Error('The file picker was cancelled by the user');
      pickDirectorySpy.mockRejectedValue(Object.assign(error, { code: 'ERR_PICKER_CANCELLED' }));

      await saveToPhone();

      expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
    });

    it('reports a failed write and leaves no partial file', async () => {
      allowConsoleOutput(/ENOSPC/);
      jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
        throw new Error('write failed: ENOSPC');
      });

      await saveToPhone();

      expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn't save the backup/);
      expect(outputDirectory.list()).toEqual([]);
    });
  });
}
