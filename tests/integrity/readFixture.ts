import { readFileSync } from 'node:fs';

/** The fixtures are files of a released format. Never regenerate them: a new format adds files. */
export function readFixture(fileName: string) {
  return readFileSync(require.resolve(`../fixtures/${fileName}`));
}
