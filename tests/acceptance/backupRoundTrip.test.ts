import { screen } from '@testing-library/react-native';

import {
  BACKUP_TIMESTAMP,
  createAnswerLog,
  createLoggedAnswer,
  SAMPLE_STUDY_DATA,
} from '../support/backupData';
import { createExamResult } from '../support/examResults';
import { pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { importPickedFile, renderSettings, resetProgress } from '../support/settings';
import { createReviewState } from '../support/testData';
import type { TestDevice } from '../support/testDevice';

/** Starts on Home and ends on Settings. */
async function exportFileText({ backupFiles }: TestDevice) {
  await pressButton('Settings');
  await pressButton('Save a backup');
  return backupFiles.sharedFiles[0]!.fileText;
}

async function importFileText({ backupFiles }: TestDevice, fileText: string) {
  backupFiles.setPickedText(fileText);
  await importPickedFile();
}

async function runRoundTrip(device: TestDevice) {
  const fileText = await exportFileText(device);
  await resetProgress();
  expect(device.database.getRows('AnswerLog')).toHaveLength(0);
  await importFileText(device, fileText);
}

describe('export, reset and import', () => {
  it('restores every row, with emoji, quotes, newlines and Japanese in memos', async () => {
    const device = await renderApp({ studyData: SAMPLE_STUDY_DATA });
    const expectedTables = device.database.dumpTables();

    await runRoundTrip(device);

    expect(device.database.dumpTables()).toEqual(expectedTables);
    expect(device.database.getRows('Memo').map((memo) => memo.text)).toEqual([
      '麹（こうじ）と𩸽 🍶👩‍🔬🇯🇵',
      `"Koji" isn't 'yeast' \\n ?`,
      'LF\n\nCRLF\r\n\tLS\u2028end',
    ]);
  });

  it('keeps the rows of an unknown question id', async () => {
    const questionId = 'c9-999';
    const items = [{ questionId, chosenIndex: 2, isCorrect: true }];
    const device = await renderApp({
      studyData: {
        reviewStates: [createReviewState(questionId)],
        answerLog: [createLoggedAnswer(questionId)],
        memos: [{ questionId, text: 'Removed question', updatedAt: BACKUP_TIMESTAMP }],
        bookmarks: [{ questionId, createdAt: BACKUP_TIMESTAMP }],
        examResults: [createExamResult({ items })],
      },
    });

    await runRoundTrip(device);

    expect(device.database.dumpTables()).toMatchObject({
      ReviewState: [{ questionId }],
      AnswerLog: [{ questionId }],
      Memo: [{ questionId }],
      Bookmark: [{ questionId }],
      ExamResult: [{ items: expect.stringContaining(questionId) }],
    });
  });

  it('restores a log of 10,001 answers in order', async () => {
    const device = await renderApp({ studyData: { answerLog: createAnswerLog(10_001) } });
    const expectedRows = device.database.getRows('AnswerLog');

    await runRoundTrip(device);

    const restoredRows = device.database.getRows('AnswerLog');
    expect(restoredRows).toHaveLength(10_001);
    expect(restoredRows).toEqual(expectedRows);
  });
});

describe('import on a second device', () => {
  it('restores the same rows in another time zone', async () => {
    const sourceDevice = await renderApp({ studyData: SAMPLE_STUDY_DATA });
    const fileText = await exportFileText(sourceDevice);
    screen.unmount();
    setTimeZone('Pacific/Honolulu');
    const targetDevice = await renderSettings();

    await importFileText(targetDevice, fileText);

    expect(targetDevice.database.dumpTables()).toEqual(sourceDevice.database.dumpTables());
  });
});
