import { loadBanks } from './bank';
import { allowConsoleOutput } from '../../tests/support/consoleGuard';
import { createQuestion } from '../../tests/support/syntheticBank';

describe('loadBanks with an invalid question', () => {
  const content = {
    chapters: [{ id: 1, title: 'Chapter 1', topics: ['Topic 1'], free: true }],
    questions: [createQuestion('c1-001', { choices: ['A', 'B', 'C'] }), createQuestion('c1-002')],
    japaneseChapters: [],
    japaneseQuestions: [],
  };

  beforeEach(() => allowConsoleOutput(/Excluded question/));

  it('logs its id and the cause', () => {
    loadBanks(content);

    expect(jest.mocked(console.warn).mock.calls).toEqual([
      [expect.stringMatching(/^Excluded question c1-001 \(en\): choices: .*4.*3/)],
    ]);
  });

  it('loads the other questions', () => {
    expect(loadBanks(content).en.questions.map(({ id }) => id)).toEqual(['c1-002']);
  });
});
