import { bundledBank } from './bundledBank';
import { isPlainText, isTranslated, JAPANESE_CHARACTER, listDuplicates } from './textRules';
import type { Term } from '../../src/utils/content/term';

const { terms, sectionsById } = bundledBank;

function listFoodFields({ origin, ingredients, microbes }: Term) {
  return [origin, ingredients, microbes].filter((field) => field !== undefined);
}

describe('the glossary', () => {
  it('has at least 800 entries', () => {
    expect(terms.length).toBeGreaterThanOrEqual(800);
  });

  it('has one entry for each headword', () => {
    expect(listDuplicates(terms.map(({ text }) => text))).toEqual([]);
  });
});

describe('each glossary entry', () => {
  it.each<[string, (term: Term) => boolean]>([
    ['points to a lesson section', ({ sectionId }) => sectionsById.has(sectionId)],
    ['has a reading in kana only', ({ kana }) => /^[\u3041-\u30ff ]+$/.test(kana)],
    [
      'has no Japanese characters in its romaji or English name',
      ({ romaji, englishName }) => !JAPANESE_CHARACTER.test(romaji + englishName),
    ],
    ['has no alias that repeats its headword', ({ text, aliases }) => !aliases.includes(text)],
    ['has a definition in both languages', ({ definition }) => isTranslated(definition)],
    ['has all three food fields or none', (term) => [0, 3].includes(listFoodFields(term).length)],
    [
      'has no marks',
      (term) =>
        [term.definition, ...listFoodFields(term)].every(
          ({ en, ja }) => isPlainText(en) && isPlainText(ja),
        ),
    ],
  ])('%s', (_name, isValid) => {
    expect(terms.filter((term) => !isValid(term)).map(({ id }) => id)).toEqual([]);
  });
});
