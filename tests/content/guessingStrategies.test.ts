import { bundledBank } from './bundledBank';
import type { QuestionText } from '../../src/utils/content/bank';
import { sumNumbers } from '../../src/utils/math';

const MAX_SCORE_RATIO = 0.32;

/** A strategy picks the choice with the highest rating. */
type RateChoice = (choice: string, choiceIndex: number, stem: string) => number;

function splitWords(text: string): string[] {
  return text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Japanese has no spaces, so pairs of adjacent characters are used as its tokens. */
function splitBigrams(text: string) {
  return splitWords(text).flatMap((word) =>
    Array.from({ length: word.length - 1 }, (_, index) => word.slice(index, index + 2)),
  );
}

/** The probability of a correct guess: tied choices share the point. */
function scoreGuess({ stem, choices }: QuestionText, correctIndex: number, rateChoice: RateChoice) {
  const ratings = choices.map((choice, choiceIndex) => rateChoice(choice, choiceIndex, stem));
  const maxRating = Math.max(...ratings);
  const tieCount = ratings.filter((rating) => rating === maxRating).length;
  return ratings[correctIndex] === maxRating ? 1 / tieCount : 0;
}

describe.each([
  ['questions', 'en', splitWords],
  ['questions', 'ja', splitBigrams],
  ['paperQuestions', 'en', splitWords],
  ['paperQuestions', 'ja', splitBigrams],
] as const)('guessing %s in %s', (listName, language, splitTokens) => {
  const questions = bundledBank[listName];

  function countSharedTokens(choice: string, stem: string) {
    const stemTokens = new Set(splitTokens(stem));
    return new Set(splitTokens(choice).filter((token) => stemTokens.has(token))).size;
  }

  it.each<[string, RateChoice]>([
    ['the longest choice', (choice) => choice.length],
    ['the shortest choice', (choice) => -choice.length],
    ['the choice closest to the stem', (choice, _index, stem) => countSharedTokens(choice, stem)],
    ['index 0', (_choice, index) => Number(index === 0)],
    ['index 1', (_choice, index) => Number(index === 1)],
    ['index 2', (_choice, index) => Number(index === 2)],
    ['index 3', (_choice, index) => Number(index === 3)],
  ])('scores at most 32 percent by picking %s', (_name, rateChoice) => {
    const scores = questions.map((question) =>
      scoreGuess(question[language], question.correctIndex, rateChoice),
    );

    const scoreRatio = sumNumbers(scores) / questions.length;
    const guessedIds = questions.filter((_, index) => scores[index] === 1).map(({ id }) => id);
    const failure = scoreRatio <= MAX_SCORE_RATIO ? null : `${scoreRatio}: ${guessedIds.join(' ')}`;

    expect(failure).toBeNull();
  });
});
