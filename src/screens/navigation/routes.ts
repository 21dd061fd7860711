import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';

import type { ExamResult } from '../../utils/exam/mockExam';
import type { ReviewSheetType } from '../../utils/study/reviewSheet';
import type { StudySet } from '../../utils/study/studySet';

export type RouteParams = {
  Home: undefined;
  Chapter: { chapterId: number };
  Topic: { chapterId: number; topicId: string };
  /** Opens at the section `sectionId`, else at the top. */
  Lesson: { lessonId: string; sectionId?: string };
  Glossary: undefined;
  Term: { termId: string };
  RandomSetup: undefined;
  WeakSpots: undefined;
  ReviewSheet: { sheetType: ReviewSheetType };
  Quiz: undefined;
  Result: { studySet: StudySet };
  /** `listedIds` is the list that opened the question, which it can step through. */
  Question: { questionId: string; listedIds: string[] };
  Bookmarks: undefined;
  Search: undefined;
  ExamSetup: undefined;
  Exam: undefined;
  ExamResult: { result: ExamResult };
  Progress: undefined;
  Settings: undefined;
  About: undefined;
  /** `chapterId` is the locked chapter to open after a purchase. */
  Unlock: { chapterId: number } | undefined;
};

export type ScreenProps<Name extends keyof RouteParams> = StackScreenProps<RouteParams, Name>;

export function useStackNavigation(): StackNavigationProp<RouteParams> {
  return useNavigation<StackNavigationProp<RouteParams>>();
}

export function isQuizOpen(navigation: StackNavigationProp<RouteParams>): boolean {
  return navigation.getState().routes.some(({ name }) => name === 'Quiz');
}
