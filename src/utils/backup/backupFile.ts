import * as v from 'valibot';

import { BACKUP_SCHEMAS, type Backup } from './backupSchema';
import type { LocalDay } from '../localDay';

export const MAX_BACKUP_MEGABYTES = 50;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

const FORMAT_NAME = 'kamosu-backup';
const FORMAT_VERSION = BACKUP_SCHEMAS.length;
const JSON_OBJECT_START = /^\{\s*("|$)/;

type BackupError =
  | { cause: 'empty' | 'truncated' | 'foreign' | 'newerFormat' | 'tooLarge' | 'unreadable' }
  | { cause: 'invalidValue'; path: string };

export type ParseResult =
  { status: 'valid'; backup: Backup } | ({ status: 'invalid' } & BackupError);

const headerSchema = v.object({
  format: v.literal(FORMAT_NAME),
  formatVersion: v.pipe(v.number(), v.integer(), v.minValue(1)),
});

export function getBackupFileName(today: LocalDay): string {
  return `${FORMAT_NAME}-${today}.json`;
}

export function serializeBackup(backup: Backup): string {
  return JSON.stringify({ format: FORMAT_NAME, formatVersion: FORMAT_VERSION, ...backup });
}

export function parseBackup(fileText: string): ParseResult {
  // trim() also removes a byte-order mark.
  const jsonText = fileText.trim();
  if (jsonText === '') return { status: 'invalid', cause: 'empty' };

  let json: unknown;
  try {
    json = JSON.parse(jsonText);
  } catch {
    return { status: 'invalid', cause: JSON_OBJECT_START.test(jsonText) ? 'truncated' : 'foreign' };
  }
  if (!v.is(headerSchema, json)) return { status: 'invalid', cause: 'foreign' };
  const schema = BACKUP_SCHEMAS[json.formatVersion - 1];
  if (!schema) return { status: 'invalid', cause: 'newerFormat' };

  const result = v.safeParse(schema, json, { abortEarly: true });
  if (!result.success) {
    return { status: 'invalid', cause: 'invalidValue', path: v.getDotPath(result.issues[0]) ?? '' };
  }
  return { status: 'valid', backup: result.output };
}
