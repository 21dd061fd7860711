import { act, fireEvent } from '@testing-library/react-native';
import { State, type PanGesture } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

import { advanceTime } from './renderApp';
import { getQuestionRow } from './studyLoop';

const ROW_WIDTH = 335;
const SPRING_DURATION_MS = 2000;

export async function swipeRow(questionId: string, translationX = -ROW_WIDTH) {
  const row = getQuestionRow(questionId);
  fireEvent(row, 'layout', { nativeEvent: { layout: { width: ROW_WIDTH } } });
  let detector = row;
  while (detector.props.gesture?.handlerName !== 'PanGestureHandler') detector = detector.parent!;

  await act(async () => {
    fireGestureHandler<PanGesture>(detector.props.gesture, [
      { state: State.ACTIVE, translationX: 0 },
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX },
    ]);
  });
  await advanceTime(SPRING_DURATION_MS);
}
