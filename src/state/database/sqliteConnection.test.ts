import { Directory, File } from 'expo-file-system';

import { archiveSqliteFiles, openSqliteConnection } from './sqliteConnection';

const SQL = 'DELETE FROM Memo WHERE questionId = ?';

const mockExecute = jest.fn();
const mockPrepare = jest.fn(async () => ({
  executeAsync: mockExecute,
  finalizeAsync: () => Promise.reject(new Error('Error finalizing statement')),
}));

jest.mock('expo-sqlite', () => ({
  defaultDatabaseDirectory: '/mock/document/SQLite',
  openDatabaseAsync: async () => ({ prepareAsync: mockPrepare }),
}));

describe('openSqliteConnection', () => {
  it('prepares a repeated statement once', async () => {
    const connection = await openSqliteConnection();

    await connection.runAsync(SQL, ['c1-001']);
    await connection.runAsync(SQL, ['c1-002']);

    expect(mockPrepare).toHaveBeenCalledTimes(1);
    expect(mockExecute.mock.calls).toEqual([[['c1-001']], [['c1-002']]]);
  });

  it("rejects with the statement's own error", async () => {
    const connection = await openSqliteConnection();
    mockExecute.mockRejectedValueOnce(new Error('database or disk is full'));

    await expect(connection.runAsync(SQL, ['c1-001'])).rejects.toThrow('database or disk is full');
  });

  it('prepares a statement again after it fails', async () => {
    const connection = await openSqliteConnection();
    mockExecute.mockRejectedValueOnce(new Error('database or disk is full'));
    await connection.runAsync(SQL, ['c1-001']).catch(() => undefined);

    await connection.runAsync(SQL, ['c1-001']);

    expect(mockPrepare).toHaveBeenCalledTimes(2);
  });
});

describe('archiveSqliteFiles', () => {
  it('renames the database and its WAL as a pair, beside an earlier archive', async () => {
    jest.useFakeTimers({ now: 2000 });
    const directory = new Directory('file:///mock/document/SQLite');
    directory.create({ intermediates: true });
    new File(directory, 'damaged-1000-kamosu.db').write('earlier pages');
    new File(directory, 'kamosu.db').write('pages');
    new File(directory, 'kamosu.db-wal').write('frames');

    await archiveSqliteFiles();

    const files = directory.list() as File[];
    expect(Object.fromEntries(files.map((file) => [file.name, file.textSync()]))).toEqual({
      'damaged-1000-kamosu.db': 'earlier pages',
      'damaged-2000-kamosu.db': 'pages',
      'damaged-2000-kamosu.db-wal': 'frames',
    });
  });
});
