import { openStores } from './headlessApp';
import { readFixture } from './readFixture';
import { createTestDevice } from '../support/testDevice';

function createDeviceV1() {
  const databaseBytes = readFixture('database-v1.db');
  return createTestDevice({ databaseBytes });
}

describe('the rebuilt AnswerLog of a version 1 database', () => {
  it('keeps every row with its id', async () => {
    const device = await createDeviceV1();
    device.database.sqlite.run('UPDATE AnswerLog SET id = id * 1000');
    const expectedRows = device.database.selectRows('SELECT * FROM AnswerLog');

    await openStores(device);

    expect(device.database.selectRows('SELECT * FROM AnswerLog')).toEqual(expectedRows);
  });

  it('keeps its indexes', async () => {
    const device = await createDeviceV1();
    const query = "SELECT sql FROM sqlite_schema WHERE type = 'index' AND tbl_name = 'AnswerLog'";
    const expectedIndexes = device.database.selectRows(query);

    await openStores(device);

    expect(expectedIndexes).toHaveLength(2);
    expect(device.database.selectRows(query)).toEqual(expect.arrayContaining(expectedIndexes));
  });
});
