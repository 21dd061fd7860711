import { loadBank } from './bank';
import { allowConsoleOutput } from '../../tests/support/consoleGuard';
import { createFixedContent } from '../../tests/support/fixedContent';

describe('loadBank with an invalid question', () => {
  const content = createFixedContent({ 'c1-001': { en: { choices: ['A', 'B', 'C'] } } });

  beforeEach(() => allowConsoleOutput(/Excluded content entry/));

  it('logs its id and the cause', () => {
    loadBank(content);

    expect(jest.mocked(console.warn).mock.calls).toEqual([
      [expect.stringMatching(/^Excluded content entry c1-001: en\.choices: .*4.*3/)],
    ]);
  });

  it('loads the other questions', () => {
    expect(loadBank(content).questions).toHaveLength(299);
  });
});
