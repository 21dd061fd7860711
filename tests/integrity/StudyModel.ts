// The oracle of the model-based test. It imports nothing from src, so it shares no defect with it.

import { replayMastery } from './modelMastery';

export const INITIAL_TIME_ZONE = 'Asia/Tokyo';

const DAY_MS = 86_400_000;

export type ModelAnswer = { questionId: string; isCorrect: boolean };

type TimedAnswer = ModelAnswer & { localDay: string; timeMs: number };

type LogEntry = TimedAnswer & {
  /** Differs from `localDay` for an answer that waited in an exam. */
  loggedDay: string;
  loggedTimeMs: number;
  isSuperseded: boolean;
  isAfterFutureAnswer: boolean;
  isExam: boolean;
};

/** The data that a backup holds. It is replaced, never mutated, so a reference is a snapshot. */
type ModelData = { answerLog: readonly LogEntry[]; bookmarkedIds: readonly string[] };

export const EMPTY_MODEL_DATA: ModelData = { answerLog: [], bookmarkedIds: [] };

export function isPaidQuestion(questionId: string) {
  return !questionId.startsWith('c1-');
}

/** The sv-SE date format is `YYYY-MM-DD`. */
function createDayFormat(timeZone: string) {
  return new Intl.DateTimeFormat('sv-SE', { timeZone });
}

function getEpochDay(localDay: string) {
  return Date.parse(localDay) / DAY_MS;
}

/** Stores the answer log and derives every count from it. */
export class StudyModel {
  data = EMPTY_MODEL_DATA;
  savedBackup: { fileText: string; data: ModelData } | null = null;
  readonly ownedProductIds = new Set<string>();
  /** The unanswered questions of the current set. */
  queue: { questionId: string; isRepeat: boolean }[] = [];
  /** The answers of the unfinished exam, or null if there is no exam. */
  examAnswers: TimedAnswer[] | null = null;

  private dayFormat = createDayFormat(INITIAL_TIME_ZONE);

  setTimeZone(timeZone: string) {
    this.dayFormat = createDayFormat(timeZone);
  }

  getToday() {
    return this.dayFormat.format(Date.now());
  }

  isLocked(questionId: string) {
    return isPaidQuestion(questionId) && this.ownedProductIds.size === 0;
  }

  addCurrentTime(answer: ModelAnswer): TimedAnswer {
    return { ...answer, localDay: this.getToday(), timeMs: Date.now() };
  }

  appendAnswers(answers: TimedAnswer[], { isExam = false } = {}) {
    const entries = answers
      .map((answer) => (answer.timeMs > Date.now() ? this.addCurrentTime(answer) : answer))
      .map((answer) => {
        const latestTimeMs = this.findLatestEntry(answer.questionId)?.timeMs ?? 0;
        return {
          ...answer,
          loggedDay: this.getToday(),
          loggedTimeMs: Date.now(),
          isSuperseded: answer.timeMs < latestTimeMs && latestTimeMs <= Date.now(),
          isAfterFutureAnswer: this.isFutureDated(answer.questionId),
          isExam,
        };
      });
    this.data = { ...this.data, answerLog: [...this.data.answerLog, ...entries] };
  }

  replaceData(data: ModelData) {
    this.data = data;
    this.queue = [];
    this.examAnswers = null;
  }

  /** Counts the log entries for which `isIncluded` is true, grouped by `key`. */
  countAnswersBy(key: 'questionId' | 'localDay', isIncluded = (_entry: LogEntry) => true) {
    const counts: Record<string, number> = {};
    for (const entry of this.data.answerLog) {
      counts[entry[key]] = (counts[entry[key]] ?? 0) + Number(isIncluded(entry));
    }
    return counts;
  }

  getDueCount() {
    const today = getEpochDay(this.getToday());
    return Object.keys(this.countAnswersBy('questionId')).filter(
      (questionId) => !this.isLocked(questionId) && this.getDueEpochDay(questionId) <= today,
    ).length;
  }

  /** Orders one question's entries as they were answered, not as they were submitted. */
  listQuestionEntries(questionId: string) {
    const entries: LogEntry[] = [];
    for (const entry of this.data.answerLog) {
      if (entry.questionId !== questionId) continue;
      const entryIndex = entry.isSuperseded
        ? entries.findIndex(({ timeMs }) => timeMs > entry.timeMs && timeMs <= entry.loggedTimeMs)
        : entries.length;
      entries.splice(entryIndex, 0, entry);
    }
    return entries;
  }

  /** Returns the result of replayMastery for each answered question. */
  listMasteryCases() {
    const today = getEpochDay(this.getToday());
    return Object.keys(this.countAnswersBy('questionId')).map((questionId) => {
      const answers = this.listQuestionEntries(questionId).map((entry) => ({
        ...entry,
        epochDay: getEpochDay(entry.localDay),
      }));
      const isDue = this.getDueEpochDay(questionId) <= today;
      return { questionId, ...replayMastery(answers, today, isDue) };
    });
  }

  /** The longest run of study days that ends between yesterday and two days after today. */
  getStreak() {
    const today = getEpochDay(this.getToday());
    const studyDays = new Set(this.data.answerLog.map((entry) => getEpochDay(entry.localDay)));
    const countRun = (endDay: number): number =>
      studyDays.has(endDay) ? 1 + countRun(endDay - 1) : 0;
    return Math.max(...[-1, 0, 1, 2].map((offset) => countRun(today + offset)));
  }

  private findLatestEntry(questionId: string) {
    return this.data.answerLog.findLast(
      (entry) => entry.questionId === questionId && !entry.isSuperseded,
    );
  }

  /** Whether the question's last answer is dated more than two days after today. */
  private isFutureDated(questionId: string) {
    const lastEntry = this.findLatestEntry(questionId);
    if (!lastEntry) return false;
    return getEpochDay(this.dayFormat.format(lastEntry.timeMs)) > getEpochDay(this.getToday()) + 2;
  }

  /** Replays SM-2 over the first answer of each local day. */
  private getDueEpochDay(questionId: string) {
    if (this.isFutureDated(questionId)) return getEpochDay(this.getToday());
    const answeredDays = new Set<string>();
    let easinessPercent = 250;
    let repetitions = 0;
    let intervalDays = 0;
    let dueEpochDay = Infinity;
    for (const entry of this.data.answerLog) {
      if (entry.questionId !== questionId) continue;
      if (entry.isAfterFutureAnswer) dueEpochDay = getEpochDay(entry.loggedDay) + intervalDays;
      if (answeredDays.has(entry.localDay)) continue;
      answeredDays.add(entry.localDay);
      if (entry.isSuperseded) continue;
      repetitions = entry.isCorrect ? repetitions + 1 : 0;
      if (!entry.isCorrect) easinessPercent = Math.max(130, easinessPercent - 54);
      if (repetitions > 2) intervalDays = Math.round((intervalDays * easinessPercent) / 100);
      else intervalDays = repetitions === 2 ? 6 : 1;
      dueEpochDay = getEpochDay(entry.localDay) + intervalDays;
    }
    return dueEpochDay;
  }
}
