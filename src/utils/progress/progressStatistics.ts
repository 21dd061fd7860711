import { getReviewableQuestions, getTopicQuestions, type Topic } from '../content/bank';
import { addLocalDays, listLocalDays, parseLocalDay, type LocalDay } from '../localDay';
import { calculateRatio, sumNumbers } from '../math';
import { findReviewStates, getDueCount } from '../study/reviewState';
import type { StudySnapshot } from '../study/studySource';

export const MIN_TOPIC_ANSWER_COUNT = 5;
export const CALENDAR_WEEK_COUNT = 16;
export const DAYS_PER_WEEK = 7;
const WEAKEST_TOPIC_COUNT = 3;

export type DailyCount = { localDay: LocalDay; count: number };

export type TopicAccuracy = { topic: Topic; correctRatio: number; answerCount: number };

/** Counts the reviews that fall due on each of the next seven days. Today includes overdue ones. */
export function calculateReviewForecast({
  bank,
  reviewStates,
  today,
}: StudySnapshot): DailyCount[] {
  const states = findReviewStates(getReviewableQuestions(bank), reviewStates);
  return listLocalDays(today, DAYS_PER_WEEK).map((localDay) => ({
    localDay,
    count:
      localDay === today
        ? getDueCount(states, today)
        : states.filter((state) => state.dueDate === localDay).length,
  }));
}

/** Lists the answers per day, from a Sunday through `today`. */
export function listCalendarDays(
  answerCountsByDay: ReadonlyMap<LocalDay, number>,
  today: LocalDay,
): DailyCount[] {
  const pastDayCount = (CALENDAR_WEEK_COUNT - 1) * DAYS_PER_WEEK + parseLocalDay(today).getDay();
  return listLocalDays(addLocalDays(today, -pastDayCount), pastDayCount + 1).map((localDay) => ({
    localDay,
    count: answerCountsByDay.get(localDay) ?? 0,
  }));
}

/** A topic with no wrong answer is not listed. */
export function findWeakestTopics({ bank, reviewStates }: StudySnapshot): TopicAccuracy[] {
  return bank.chapters
    .flatMap((chapter) => chapter.topics)
    .map((topic) => {
      const questions = getTopicQuestions(bank, topic.id);
      const states = findReviewStates(questions, reviewStates);
      const correctCount = sumNumbers(states.map((state) => state.timesCorrect));
      const answerCount = correctCount + sumNumbers(states.map((state) => state.timesWrong));
      return { topic, correctRatio: calculateRatio(correctCount, answerCount), answerCount };
    })
    .filter(
      ({ answerCount, correctRatio }) => answerCount >= MIN_TOPIC_ANSWER_COUNT && correctRatio < 1,
    )
    .sort((first, second) => first.correctRatio - second.correctRatio)
    .slice(0, WEAKEST_TOPIC_COUNT);
}
