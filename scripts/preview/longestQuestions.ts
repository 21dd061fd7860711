import type { PreviewApp } from './PreviewApp';
import { CHOICE_INDEXES, getChoiceText, type Question } from '../../src/utils/content/bank';
import { EMPTY_STUDY_DATA } from '../../src/utils/study/studyData';

type Miss = { question: Question; chosenIndex: number };

/** Returns the miss with the longest stem and the one with the most text above the explanation. */
export function listLongestMisses({ bank, language }: PreviewApp): Miss[] {
  const misses = bank.questions.flatMap((question) =>
    CHOICE_INDEXES.filter((index) => index !== question.correctIndex).map((chosenIndex) => ({
      question,
      chosenIndex,
    })),
  );
  const getStemLength = ({ question }: Miss): number => question[language].stem.length;
  const getTotalLength = ({ question, chosenIndex }: Miss): number => {
    const { stem, choices, choiceNotes } = question[language];
    return [
      stem,
      choices[question.correctIndex],
      choices[chosenIndex],
      choiceNotes[chosenIndex],
    ].join('').length;
  };
  return [getStemLength, getTotalLength].map((getLength) =>
    misses.reduce((longest, miss) => (getLength(miss) > getLength(longest) ? miss : longest)),
  );
}

/** Launches the app and opens Quiz on `question`, through a backup that bookmarks it. */
export async function launchQuiz(app: PreviewApp, question: Question): Promise<void> {
  const { t } = app;
  const bookmarks = [{ questionId: question.id, createdAt: '2027-01-01T00:00:00.000Z' }];
  await app.launchWithStudyData(
    { ownedProductId: 'unlock_all' },
    { ...EMPTY_STUDY_DATA, bookmarks },
  );
  await app.pressButton(t('bookmarks.title'));
  await app.pressButton(t('bookmarks.study'));
}

export async function pressMissedChoice(
  app: PreviewApp,
  { question, chosenIndex }: Miss,
): Promise<void> {
  await app.pressButton(getChoiceText(question[app.language], chosenIndex));
  await app.getButton(app.t('common.next')).waitFor();
}
