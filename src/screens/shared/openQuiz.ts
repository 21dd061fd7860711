import type { StackNavigationProp } from '@react-navigation/stack';

import { startStudySet } from '../../state/actions/studySet';
import type { Stores } from '../../state/stores';
import type { SetRequest } from '../../utils/study/studySet';
import type { RouteParams } from '../navigation/routes';

type Navigation = StackNavigationProp<RouteParams>;

/** Quiz shows the one stored set, so the stack holds at most one Quiz. It also replaces a Result. */
export function openQuiz(navigation: Navigation): void {
  const routeNames = navigation.getState().routes.map((route) => route.name);
  if (routeNames.includes('Quiz')) {
    navigation.popTo('Quiz');
  } else if (routeNames.at(-1) === 'Result') {
    navigation.replace('Quiz');
  } else {
    navigation.navigate('Quiz');
  }
}

/** Replaces the stored set without asking. Screens call `startQuiz` instead. */
export async function openNewSet(
  stores: Stores,
  navigation: Navigation,
  request: SetRequest,
): Promise<void> {
  if ((await startStudySet(stores, request)) === 'changed') openQuiz(navigation);
}
