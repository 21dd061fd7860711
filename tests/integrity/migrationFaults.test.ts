import { openStores } from './headlessApp';
import { createTestDevice, type TestDevice } from '../support/testDevice';

const EMPTY_SCHEMA = { version: 0, objects: [] };

function getSchema({ database }: TestDevice) {
  return {
    version: database.selectRows('PRAGMA user_version')[0]!.user_version,
    objects: database.selectRows<{ name: string; sql: string }>(
      'SELECT name, sql FROM sqlite_schema WHERE sql IS NOT NULL ORDER BY name',
    ),
  };
}

async function launchWithoutFault() {
  const device = await createTestDevice();
  await openStores(device);
  return { migratedSchema: getSchema(device), statements: device.database.statements };
}

/** Returns one device per statement of a first launch, after a launch in which it failed. */
async function failEachStatement(statements: string[]) {
  const devices: TestDevice[] = [];
  for (const faultIndex of statements.keys()) {
    const device = await createTestDevice();
    device.database.shouldFail = () => device.database.statements.length === faultIndex + 1;
    await expect(openStores(device)).rejects.toThrow(/Injected fault|no transaction is active/);
    devices.push(device);
  }
  return devices;
}

describe('a first launch with a fault at each statement in turn', () => {
  it('leaves the schema either empty or fully migrated', async () => {
    const { migratedSchema, statements } = await launchWithoutFault();

    const devices = await failEachStatement(statements);

    for (const device of devices) {
      expect([EMPTY_SCHEMA, migratedSchema]).toContainEqual(getSchema(device));
    }
  });

  it('completes the migration on a retry', async () => {
    const { migratedSchema, statements } = await launchWithoutFault();
    const devices = await failEachStatement(statements);

    for (const device of devices) await openStores(device);

    for (const device of devices) expect(getSchema(device)).toEqual(migratedSchema);
  });
});

// The script is one execAsync call, which shouldFail cannot split. A name conflict fails one CREATE.
describe('the migration script with a fault at each CREATE statement in turn', () => {
  it('rolls back the earlier statements and user_version', async () => {
    const { migratedSchema } = await launchWithoutFault();

    for (const { name } of migratedSchema.objects) {
      const device = await createTestDevice();
      device.database.sqlite.exec(`CREATE VIEW ${name} AS SELECT 1`);
      const expectedSchema = getSchema(device);

      await expect(openStores(device)).rejects.toThrow(name);

      expect(getSchema(device)).toEqual(expectedSchema);
    }
  });
});
