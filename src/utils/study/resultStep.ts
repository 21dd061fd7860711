import { findFinishedChapter } from './milestones';
import type { StudySet } from './studySet';
import {
  findNextChapterId,
  getReviewSetIds,
  getUnseenIds,
  getWeakIds,
  NEW_SET_SIZE,
  WEAK_SET_SIZE,
  type StudySnapshot,
  type StudySource,
} from './studySource';
import { findChapter, type Bank, type Chapter, type Topic } from '../content/bank';
import { findNextLesson, type Lesson } from '../content/lesson';
import type { PlanStep } from '../plan/dailyPlan';

type ContinuableSource = Extract<StudySource, { type: 'new' | 'review' | 'weak' }>;

type SetStep = { type: 'set'; source: ContinuableSource; questionCount: number };

/** Where Result's main button leads. */
export type ResultStep =
  | SetStep
  | { type: 'chapter' | 'unlock'; chapter: Chapter }
  | { type: 'topic'; topic: Topic }
  | { type: 'lesson'; lesson: Lesson }
  | { type: 'exam' };

/** `fullBank` includes the locked chapters, which `snapshot.bank` lacks. */
export function getResultStep(
  studySet: StudySet,
  snapshot: StudySnapshot,
  fullBank: Bank,
  planStep: PlanStep | undefined,
): ResultStep {
  const finishedChapter = findFinishedChapter(studySet, snapshot.bank);
  if (finishedChapter) return getChapterStep(snapshot, fullBank, finishedChapter.id);
  const { source } = studySet;
  const plannedStep = planStep && findPlannedStep(planStep, snapshot);
  if (plannedStep && isPlanSource(source, planStep, snapshot)) return plannedStep;
  return (
    findSourceStep(source, snapshot, fullBank) ??
    plannedStep ??
    findSetStep({ type: 'review' }, snapshot) ??
    findNewQuestionsStep(snapshot) ??
    findSetStep({ type: 'weak' }, snapshot) ??
    getChapterStep(snapshot, fullBank)
  );
}

/** A locked chapter counts as unfinished, since the lock hides its progress. */
export function listUnfinishedChapters(snapshot: StudySnapshot, fullBank: Bank): Chapter[] {
  return fullBank.chapters.filter(
    ({ id: chapterId }) =>
      isChapterLocked(chapterId, snapshot) || getUnseenIds(snapshot, chapterId).length > 0,
  );
}

/** False for a source that the user chose in place of `planStep`, which keeps its own sequence. */
function isPlanSource(source: StudySource, planStep: PlanStep, snapshot: StudySnapshot): boolean {
  if (source.type === 'new') {
    const hasUnseenQuestions = getUnseenIds(snapshot, source.chapterId).length > 0;
    return hasUnseenQuestions && (planStep.type === 'new' || planStep.type === 'paper');
  }
  if (source.type === 'weak') return planStep.type !== 'review';
  return source.type === 'review' && source.chapterId === undefined;
}

function findPlannedStep(planStep: PlanStep, snapshot: StudySnapshot): ResultStep | undefined {
  if (planStep.type === 'paper') return { type: 'exam' };
  const { type, questionCount } = planStep;
  const step = type === 'new' ? findNewQuestionsStep(snapshot) : findSetStep({ type }, snapshot);
  return step && { ...step, questionCount: Math.min(step.questionCount, questionCount) };
}

function findSourceStep(
  source: StudySource,
  snapshot: StudySnapshot,
  fullBank: Bank,
): ResultStep | undefined {
  function applyLock(chapterId: number, step: ResultStep): ResultStep {
    const chapter = findChapter(fullBank, chapterId);
    return chapter && isChapterLocked(chapterId, snapshot) ? { type: 'unlock', chapter } : step;
  }

  switch (source.type) {
    case 'topic': {
      const topics = fullBank.chapters.flatMap((chapter) => chapter.topics);
      const topic = topics[topics.findIndex(({ id }) => id === source.topicId) + 1];
      return topic && applyLock(topic.chapterId, { type: 'topic', topic });
    }
    case 'lesson': {
      const lesson = findNextLesson(fullBank, source.lessonId);
      return lesson && applyLock(lesson.topic.chapterId, { type: 'lesson', lesson });
    }
    case 'new':
    case 'chapter':
      return (
        findSetStep({ type: 'new', chapterId: source.chapterId }, snapshot) ??
        getChapterStep(snapshot, fullBank, source.chapterId)
      );
    case 'review':
    case 'weak':
      return findSetStep(source, snapshot);
    case 'random':
    case 'bookmarks':
      return undefined;
  }
}

/** The first unfinished chapter after `previousChapterId`, else the first of all, else an exam. */
function getChapterStep(
  snapshot: StudySnapshot,
  fullBank: Bank,
  previousChapterId = 0,
): ResultStep {
  const chapters = listUnfinishedChapters(snapshot, fullBank);
  const chapter = chapters.find(({ id }) => id > previousChapterId) ?? chapters[0];
  if (!chapter) return { type: 'exam' };
  return { type: isChapterLocked(chapter.id, snapshot) ? 'unlock' : 'chapter', chapter };
}

function findNewQuestionsStep(snapshot: StudySnapshot): SetStep | undefined {
  const chapterId = findNextChapterId(snapshot);
  return chapterId === undefined ? undefined : findSetStep({ type: 'new', chapterId }, snapshot);
}

function findSetStep(source: ContinuableSource, snapshot: StudySnapshot): SetStep | undefined {
  const questionCount = countNextSetQuestions(source, snapshot);
  return questionCount > 0 ? { type: 'set', source, questionCount } : undefined;
}

function countNextSetQuestions(source: ContinuableSource, snapshot: StudySnapshot): number {
  switch (source.type) {
    case 'new':
      return Math.min(NEW_SET_SIZE, getUnseenIds(snapshot, source.chapterId).length);
    case 'review':
      return getReviewSetIds(snapshot, source.chapterId).length;
    case 'weak': {
      // A second answer on one day does not bring a weak question closer to known.
      const { histories, today } = snapshot;
      const weakIds = getWeakIds(snapshot).slice(0, WEAK_SET_SIZE);
      return weakIds.filter((id) => histories.get(id)?.lastAnsweredDay !== today).length;
    }
  }
}

function isChapterLocked(chapterId: number, { bank }: StudySnapshot): boolean {
  return !findChapter(bank, chapterId);
}
