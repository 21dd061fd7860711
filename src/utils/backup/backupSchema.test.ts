import { parseBackup } from './backupFile';
import { createBackupText } from '../../../tests/support/backupData';

/** Parses the sample file with `value` at the dot-separated `path`. `undefined` omits the key. */
function parseWithValue(path: string, value: unknown) {
  const json = JSON.parse(createBackupText());
  const parentKeys = path.split('.');
  const lastKey = parentKeys.pop()!;
  parentKeys.reduce((parent, key) => parent[key], json)[lastKey] = value;
  return parseBackup(JSON.stringify(json));
}

function createExpectedError(path: string) {
  return { status: 'invalid', cause: 'invalidValue', path };
}

describe('backup values', () => {
  it.each<[string, unknown]>([
    ['createdAt', undefined],
    ['createdAt', '2027-10-09'],
    ['examDate', '2027-02-29'],
    ['streak', undefined],
    ['streak.current', -1],
    ['streak.longest', 2],
    ['streak.lastStudyDay', '2027/10/09'],
    ['reviewStates', null],
    ['reviewStates.0.questionId', ''],
    ['reviewStates.0.easiness', 1.29],
    ['reviewStates.0.easiness', 2.51],
    ['reviewStates.0.easiness', '2.5'],
    ['reviewStates.0.repetitions', -1],
    ['reviewStates.0.repetitions', 1.5],
    ['reviewStates.0.intervalDays', 0],
    ['reviewStates.0.intervalDays', 36_501],
    ['reviewStates.0.dueDate', '2027-13-01'],
    ['reviewStates.0.dueDate', '12027-10-10'],
    ['reviewStates.0.lastAnsweredAt', '2027-04-31T03:00:00.000Z'],
    ['reviewStates.0.timesCorrect', 1e21],
    ['reviewStates.0.timesWrong', -1],
    ['reviewStates.0.isFirstAttemptCorrect', 1],
    ['reviewStates.0.firstAnsweredDay', undefined],
    ['memos.0.text', ''],
    ['memos.0.text', '   '],
    ['memos.0.updatedAt', 1_823_050_800_000],
    ['bookmarks.1.questionId', 4],
    ['bookmarks.1.createdAt', 'yesterday'],
    ['examResults.0.type', 'medium'],
    ['examResults.0.submittedAt', null],
    ['examResults.0.durationMs', -1],
    ['examResults.0.durationMs', 3_600_001],
    ['examResults.0.items', []],
    ['examResults.0.items.1.chosenIndex', 4],
    ['examResults.0.items.1.isCorrect', null],
    ['answerLog', undefined],
    ['answerLog.4', null],
    ['answerLog.4.chosenIndex', -1],
    ['answerLog.4.chosenIndex', 4],
    ['answerLog.4.chosenIndex', null],
    ['answerLog.4.correct', 'true'],
    ['answerLog.4.answeredAt', '2027-10-09T25:00:00.000Z'],
    ['answerLog.4.localDay', '2027-10-09T03:00:00.000Z'],
    ['answerLog.4.mode', 'topic'],
  ])('rejects %s = %j and names its path', (path, value) => {
    expect(parseWithValue(path, value)).toEqual(createExpectedError(path));
  });

  it.each<[string, unknown]>([
    ['examDate', '2028-02-29'],
    ['streak.longest', 3],
    ['reviewStates.0.easiness', 1.3],
    ['reviewStates.0.intervalDays', 36_500],
    ['reviewStates.0.dueDate', '2127-09-16'],
    ['examResults.0.type', 'full'],
    ['examResults.0.durationMs', 0],
    ['examResults.0.durationMs', 720_000],
    ['answerLog.0.mode', 'review'],
    ['answerLog.0.mode', 'bookmarks'],
  ])('accepts %s = %j', (path, value) => {
    expect(parseWithValue(path, value).status).toBe('valid');
  });

  it.each([
    ['reviewStates', 'c1-001'],
    ['memos', 'c1-001'],
    ['bookmarks', 'c1-002'],
    ['examResults.0.items', 'c1-004'],
  ])('rejects a duplicate question id in %s', (path, firstQuestionId) => {
    const result = parseWithValue(`${path}.1.questionId`, firstQuestionId);

    expect(result).toEqual(createExpectedError(path));
  });

  it('accepts a memo of 1,000 code points whole', () => {
    const text = '🍶'.repeat(1000);

    expect(parseWithValue('memos.0.text', text)).toHaveProperty('backup.memos.0.text', text);
  });

  it('rejects a memo of 1,001 code points', () => {
    const result = parseWithValue('memos.0.text', '麹'.repeat(1001));

    expect(result).toEqual(createExpectedError('memos.0.text'));
  });
});
