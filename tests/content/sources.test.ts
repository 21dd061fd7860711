import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { bundledBank } from './bundledBank';
import { areValidSourceUrls } from './textRules';
import { findReferenceWorkId } from '../../src/utils/content/sourceUrl';

const GLOSSARY_SOURCES_DIRECTORY = join(__dirname, '../../docs/glossary-sources');

const sourceUrlsByTermId = new Map(
  readdirSync(GLOSSARY_SOURCES_DIRECTORY).flatMap((fileName) =>
    Object.entries<string[]>(
      JSON.parse(readFileSync(join(GLOSSARY_SOURCES_DIRECTORY, fileName), 'utf8')),
    ),
  ),
);

describe("the glossary's source files", () => {
  it('have a source for each term with an origin or a number', () => {
    const unsourcedTerms = bundledBank.terms
      .filter(({ origin, definition }) => origin !== undefined || /\d/.test(definition.en))
      .filter(({ id }) => !areValidSourceUrls(sourceUrlsByTermId.get(id) ?? []));

    expect(unsourcedTerms.map(({ id }) => id)).toEqual([]);
  });

  it('have no unknown term id', () => {
    const termIds = [...sourceUrlsByTermId.keys()];

    expect(termIds.filter((termId) => !bundledBank.termsById.has(termId))).toEqual([]);
  });
});

describe('the sources that the app shows', () => {
  it('have a title for each GitHub URL', () => {
    const { lessons, questions, paperQuestions } = bundledBank;
    const gitHubUrls = [
      ...lessons.flatMap(({ sections }) => sections),
      ...questions,
      ...paperQuestions,
    ]
      .flatMap(({ sourceUrls }) => sourceUrls)
      .filter((url) => url.startsWith('https://github.com/'));

    expect(gitHubUrls.filter((url) => !findReferenceWorkId(url))).toEqual([]);
  });
});
