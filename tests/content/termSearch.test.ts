import { bundledBank } from './bundledBank';
import { searchQuestions } from '../../src/utils/contentSearch/questionSearch';
import { splitSearchWords } from '../../src/utils/search';

describe.each(['en', 'ja'] as const)('searching the bank in %s', (language) => {
  const { questions } = bundledBank;
  const kojiIds = questions
    .filter(({ terms }) => terms.some(({ text }) => text.includes('麹')))
    .map(({ id }) => id);

  it.each(['麹', 'こうじ', 'koji'])('for %s finds every question with 麹 in a term', (query) => {
    const results = searchQuestions(questions, new Map(), splitSearchWords(query), language);

    const resultIds = results.map(({ question }) => question.id);
    expect(kojiIds).not.toEqual([]);
    expect(kojiIds.filter((id) => !resultIds.includes(id))).toEqual([]);
  });
});
