import * as fc from 'fast-check';

import { decodeBackup, parseBackup, serializeBackup } from './backupFile';
import {
  BACKUP_TIMESTAMP,
  createBackupText,
  SAMPLE_STUDY_DATA,
} from '../../../tests/support/backupData';
import { EMPTY_STUDY_DATA } from '../study/studyData';

const SAMPLE_BACKUP = { createdAt: BACKUP_TIMESTAMP, ...SAMPLE_STUDY_DATA };
const COMPACT_TEXT = createBackupText();
const INDENTED_TEXT = JSON.stringify(JSON.parse(COMPACT_TEXT), null, 2);

/** Returns COMPACT_TEXT with `transformObject` applied to every object, at every depth. */
function transformObjects(transformObject: (object: object) => object) {
  return JSON.stringify(JSON.parse(COMPACT_TEXT), (_key, value) => {
    const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
    return isObject ? transformObject(value) : value;
  });
}

function reverseKeys(object: object) {
  return Object.fromEntries(Object.entries(object).reverse());
}

describe('serializeBackup', () => {
  it('writes a parsable file when there is no study data', () => {
    const backup = { createdAt: BACKUP_TIMESTAMP, ...EMPTY_STUDY_DATA };

    expect(parseBackup(serializeBackup(backup))).toEqual({ status: 'valid', backup });
  });

  it('preserves arbitrary Unicode in a memo', () => {
    const property = fc.property(fc.string({ unit: 'grapheme', maxLength: 100 }), (text) => {
      const memo = { questionId: 'c1-001', text: `"${text}"`, updatedAt: BACKUP_TIMESTAMP };
      const backup = { ...SAMPLE_BACKUP, memos: [memo] };

      expect(parseBackup(serializeBackup(backup))).toEqual({ status: 'valid', backup });
    });

    fc.assert(property, { seed: 7 });
  });
});

describe('decodeBackup', () => {
  it('reads UTF-8 with a byte-order mark', () => {
    const fileBytes = Buffer.from(`\uFEFF${COMPACT_TEXT}`);

    expect(decodeBackup(fileBytes)).toEqual({ status: 'valid', backup: SAMPLE_BACKUP });
  });

  it('reports UTF-16 as another encoding', () => {
    const fileBytes = Buffer.from(`\uFEFF${COMPACT_TEXT}`, 'utf16le');

    expect(decodeBackup(fileBytes)).toEqual({ status: 'invalid', cause: 'notUtf8' });
  });

  it('reports a file cut inside a character as truncated', () => {
    const fileBytes = Buffer.from(COMPACT_TEXT);

    const result = decodeBackup(fileBytes.subarray(0, fileBytes.indexOf('麹') + 1));

    expect(result).toEqual({ status: 'invalid', cause: 'truncated' });
  });
});

describe('parseBackup', () => {
  it.each([
    ['no whitespace', COMPACT_TEXT],
    ['a byte-order mark', `\uFEFF${COMPACT_TEXT}`],
    ['space indentation and LF line ends', `${INDENTED_TEXT}\n`],
    ['tab indentation', JSON.stringify(JSON.parse(COMPACT_TEXT), null, '\t')],
    ['CRLF line ends', `${INDENTED_TEXT}\n`.replaceAll('\n', '\r\n')],
    ['CR line ends', `${INDENTED_TEXT}\n`.replaceAll('\n', '\r')],
    ['reordered keys', transformObjects(reverseKeys)],
    ['escaped non-ASCII characters', COMPACT_TEXT.replace('🍶', '\\ud83c\\udf76')],
  ])('returns the same backup for a file with %s', (_description, fileText) => {
    expect(parseBackup(fileText)).toEqual({ status: 'valid', backup: SAMPLE_BACKUP });
  });

  it('drops unknown keys at every depth', () => {
    const fileText = transformObjects((object) => ({ ...object, unlockAll: true }));

    expect(parseBackup(fileText)).toEqual({ status: 'valid', backup: SAMPLE_BACKUP });
  });

  it.each([
    ['no bytes', ''],
    ['only whitespace', ' \r\n\t'],
    ['only a byte-order mark', '\uFEFF'],
  ])('reports a file with %s as empty', (_description, fileText) => {
    expect(parseBackup(fileText)).toEqual({ status: 'invalid', cause: 'empty' });
  });

  it.each([
    ['a compact', COMPACT_TEXT],
    ['an indented', INDENTED_TEXT],
  ])('reports every proper prefix of %s file as truncated', (_description, fileText) => {
    for (let length = 1; length < fileText.length; length += 1) {
      const result = parseBackup(fileText.slice(0, length));

      expect({ length, ...result }).toEqual({ length, status: 'invalid', cause: 'truncated' });
    }
  });

  it.each([
    ['a CSV file', 'front,back\nkoji,麹\n'],
    ['a ZIP archive', 'PK\u0003\u0004\u0014\0\0\0'],
    ['an RTF document', '{\\rtf1\\ansi Study notes}'],
    ['a JSON null', 'null'],
    ['a JSON array', `[${COMPACT_TEXT}]`],
    ['a JSON object without a format name', '{"name":"kamosu","version":1}'],
    ['another format name', createBackupText({ format: 'flashcards', formatVersion: 9 })],
  ])('reports %s as foreign', (_description, fileText) => {
    expect(parseBackup(fileText)).toEqual({ status: 'invalid', cause: 'foreign' });
  });

  it.each([undefined, 0, 0.5, '1'])('rejects formatVersion %p', (formatVersion) => {
    expect(parseBackup(createBackupText({ formatVersion })).status).toBe('invalid');
  });

  it.each([
    ['is valid in version 1', createBackupText({ formatVersion: 3 })],
    ['has another structure', '{"format":"kamosu-backup","formatVersion":3,"tables":[]}'],
  ])('reports a newer format whose body %s', (_description, fileText) => {
    expect(parseBackup(fileText)).toEqual({ status: 'invalid', cause: 'newerFormat' });
  });
});
