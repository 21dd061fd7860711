import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { banks } from '../support/testData';

const fileText = readFileSync(join(__dirname, '../../docs/question-sources.csv'), 'utf8');
const [header, ...lines] = fileText.trimEnd().split(/\r?\n/);

const rows = lines.map((line) => {
  // Only the url, which is the last column, can contain a comma.
  const [id = '', status = '', ...urlParts] = line.split(',');
  return { id, status, url: urlParts.join(',').replace(/^"|"$/g, '') };
});

const sourcedRows = rows.filter(({ status }) => status === 'sourced');
const sourcedIds = new Set(sourcedRows.map(({ id }) => id));
const questionIds = banks.en.questions.map(({ id }) => id);

describe('docs/question-sources.csv', () => {
  it('has the columns id, status and url', () => {
    expect(header).toBe('id,status,url');
  });

  it('has a row for each question', () => {
    const rowIds = new Set(rows.map(({ id }) => id));

    expect(questionIds.filter((id) => !rowIds.has(id))).toEqual([]);
  });

  it('has no row for an id that the bank lacks', () => {
    expect(rows.filter(({ id }) => !questionIds.includes(id))).toEqual([]);
  });

  it('uses only the statuses sourced and unverified', () => {
    expect(rows.filter(({ status }) => !['sourced', 'unverified'].includes(status))).toEqual([]);
  });

  it('gives no question both statuses', () => {
    expect(rows.filter(({ id, status }) => status !== 'sourced' && sourcedIds.has(id))).toEqual([]);
  });

  it('has an HTTP or HTTPS url in each sourced row', () => {
    expect(sourcedRows.filter(({ url }) => !/^https?:\/\/\S+$/.test(url))).toEqual([]);
  });

  it('marks at least 285 questions as sourced', () => {
    const unsourcedIds = questionIds.filter((id) => !sourcedIds.has(id));

    const faultyIds = sourcedIds.size < 285 ? unsourcedIds : [];

    expect(faultyIds).toEqual([]);
  });
});
