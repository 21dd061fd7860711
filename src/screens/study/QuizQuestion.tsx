import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { QuizFeedback } from './QuizFeedback';
import { LayoutTransition } from '../../components/primitives/LayoutTransition';
import { ChoiceList, getGradedStatus } from '../../components/question/ChoiceList';
import { DrawingSpacer } from '../../components/question/DrawingSpacer';
import { QuestionStem } from '../../components/question/QuestionStem';
import { StemTranslation } from '../../components/question/StemTranslation';
import { useTheme } from '../../components/theme/theme';
import { spacing } from '../../components/theme/tokens';
import type { Question } from '../../utils/content/bank';
import type { SetAnswer } from '../../utils/study/studySet';
import { LessonOffer } from '../lesson/LessonOffer';
import { TopicLessonChip } from '../lesson/TopicLessonChip';
import { QuestionToolbar } from '../shared/QuestionToolbar';

/** Below this height, in points at 100% text, an offer above the stem would hide a choice. */
const TALL_WINDOW_HEIGHT = 780;

type QuizQuestionProps = {
  question: Question;
  choiceOrder: number[];
  /** Undefined until the answer is stored. */
  answer: SetAnswer | undefined;
  isFirstPass: boolean;
  onChoose: (chosenIndex: number) => void;
};

/** The stem and the choices stay mounted through an answer, so that they ease to the top. */
export function QuizQuestion({
  question,
  choiceOrder,
  answer,
  isFirstPass,
  onChoose,
}: QuizQuestionProps): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  const { isCompact } = useTheme();
  const [toolbarHeight, setToolbarHeight] = useState(0);
  const isTallWindow = height / fontScale >= TALL_WINDOW_HEIGHT;
  const lessonOffer = !answer && <LessonOffer question={question} />;
  return (
    <>
      <View onLayout={({ nativeEvent }) => setToolbarHeight(nativeEvent.layout.height)}>
        <QuestionToolbar>
          <TopicLessonChip question={question} />
        </QuestionToolbar>
      </View>
      {isTallWindow && lessonOffer}
      {!answer && <DrawingSpacer chapterId={question.chapter} />}
      <LayoutTransition style={styles.stem}>
        <QuestionStem question={question} variant={answer || isCompact ? 'heading' : 'title'} />
        {answer && <StemTranslation question={question} />}
      </LayoutTransition>
      {!answer && <View style={styles.spacer} />}
      <ChoiceList
        question={question}
        choiceOrder={choiceOrder}
        choiceRole="button"
        getStatus={(choiceIndex) =>
          answer ? getGradedStatus(question, choiceIndex, answer.chosenIndex) : 'idle'
        }
        onChoose={answer ? undefined : onChoose}
      />
      {!isTallWindow && lessonOffer}
      {answer && (
        <QuizFeedback
          question={question}
          choiceOrder={choiceOrder}
          answer={answer}
          isFirstPass={isFirstPass}
          stemOffset={toolbarHeight + spacing.md}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stem: { gap: spacing.xs },
  spacer: { flexGrow: 1, marginTop: -spacing.sm },
});
