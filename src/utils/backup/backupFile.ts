import * as v from 'valibot';

import { BACKUP_SCHEMAS, type Backup } from './backupSchema';
import type { LocalDay } from '../localDay';
import { replaceLoneSurrogates } from '../surrogates';

export const MAX_BACKUP_MEGABYTES = 50;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

const FORMAT_NAME = 'kamosu-backup';
const FORMAT_VERSION = BACKUP_SCHEMAS.length;
const JSON_OBJECT_START = /^\{\s*("|$)/;

export type BackupError =
  | {
      cause:
        'empty' | 'notUtf8' | 'truncated' | 'foreign' | 'newerFormat' | 'tooLarge' | 'unreadable';
    }
  | { cause: 'invalidValue'; path: string };

export type ParseResult =
  { status: 'valid'; backup: Backup } | ({ status: 'invalid' } & BackupError);

const headerSchema = v.object({
  format: v.literal(FORMAT_NAME),
  formatVersion: v.pipe(v.number(), v.integer(), v.minValue(1)),
});

const memoRepairSchema: v.GenericSchema = v.looseObject({
  memos: v.array(v.looseObject({ text: v.pipe(v.string(), v.transform(replaceLoneSurrogates)) })),
});

export function getBackupFileName(today: LocalDay): string {
  return `${FORMAT_NAME}-${today}.json`;
}

export function serializeBackup(backup: Backup): string {
  return JSON.stringify({ format: FORMAT_NAME, formatVersion: FORMAT_VERSION, ...backup });
}

export function exceedsSizeLimit(fileText: string): boolean {
  return new TextEncoder().encode(fileText).length > MAX_BACKUP_BYTES;
}

export function decodeBackup(fileBytes: Uint8Array): ParseResult {
  let fileText: string;
  try {
    // With `stream`, a file cut inside a character decodes, and is reported as truncated.
    fileText = new TextDecoder('utf-8', { fatal: true }).decode(fileBytes, { stream: true });
  } catch {
    return { status: 'invalid', cause: 'notUtf8' };
  }
  return parseBackup(fileText);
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

  const result = v.safeParse(v.pipe(memoRepairSchema, schema), json, { abortEarly: true });
  if (!result.success) {
    return { status: 'invalid', cause: 'invalidValue', path: v.getDotPath(result.issues[0]) ?? '' };
  }
  return { status: 'valid', backup: result.output };
}
