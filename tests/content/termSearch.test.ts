import { searchQuestions } from '../../src/utils/questionSearch';
import { splitSearchWords } from '../../src/utils/search';
import { banks } from '../support/testData';

describe.each([
  ['English', banks.en.questions],
  ['Japanese', banks.ja.questions],
])('searching the %s bank', (_language, questions) => {
  const kojiIds = questions
    .filter(({ terms }) => terms.some(({ text }) => text.includes('麹')))
    .map(({ id }) => id);

  it.each(['麹', 'こうじ', 'koji'])('for %s finds every question with 麹 in a term', (query) => {
    const results = searchQuestions(questions, new Map(), splitSearchWords(query));

    const resultIds = results.map(({ question }) => question.id);
    expect(kojiIds).not.toEqual([]);
    expect(kojiIds.filter((id) => !resultIds.includes(id))).toEqual([]);
  });
});
