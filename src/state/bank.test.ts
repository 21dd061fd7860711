import { loadBanks } from './bank';
import { allowConsoleOutput } from '../../tests/support/consoleGuard';
import { createQuestion } from '../../tests/support/syntheticBank';

describe('loadBanks', () => {
  it('logs the id and the cause of an invalid question, and loads the rest', () => {
    allowConsoleOutput(/Excluded question/);
    const invalidQuestion = createQuestion('c1-001', { choices: ['A', 'B', 'C'] });

    const banks = loadBanks({
      chapters: [{ id: 1, title: 'Chapter 1', topics: ['Topic 1'], free: true }],
      questions: [invalidQuestion, createQuestion('c1-002')],
      japaneseChapters: [],
      japaneseQuestions: [],
    });

    expect(jest.mocked(console.warn).mock.calls).toEqual([
      [expect.stringMatching(/^Excluded question c1-001 \(en\): choices: .*4.*3/)],
    ]);
    expect(banks.en.questions.map(({ id }) => id)).toEqual(['c1-002']);
  });
});
