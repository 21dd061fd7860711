import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNextStepText } from '../../components/mastery/useNextStepText';
import { FadeIn } from '../../components/primitives/FadeIn';
import { useRevealLayout } from '../../components/primitives/ScrollArea';
import { FeedbackCard } from '../../components/question/FeedbackCard';
import { OtherChoices } from '../../components/question/OtherChoices';
import { spacing } from '../../components/theme/tokens';
import { useTranslation } from '../../components/translation';
import { useStudySnapshot } from '../../state/hooks';
import type { Question } from '../../utils/content/bank';
import type { SetAnswer } from '../../utils/study/studySet';
import { SectionLink } from '../lesson/SectionLink';
import { QuestionMemo } from '../shared/QuestionMemo';

/** The row of the other choices, and the verdict. */
const VERDICT_HEIGHT = 76;
/** The same, with two lines of the explanation. */
const REVEALED_HEIGHT = 140;

type QuizFeedbackProps = {
  question: Question;
  choiceOrder: number[];
  answer: SetAnswer;
  isFirstPass: boolean;
  /** Scrolling to the explanation stops at this offset, which keeps the stem in view. */
  stemOffset: number;
};

/** Everything under the choices of an answered question. */
export function QuizFeedback({
  question,
  choiceOrder,
  answer,
  isFirstPass,
  stemOffset,
}: QuizFeedbackProps): ReactElement {
  const { t } = useTranslation();
  const nextStepText = useNextStepText(question.id, useStudySnapshot());
  const revealLayout = useRevealLayout();
  // Later layouts are ignored, so that a language switch does not scroll.
  const [initialOffset, setInitialOffset] = useState<number>();

  useEffect(() => {
    if (initialOffset === undefined) return;
    revealLayout?.({ y: stemOffset, height: initialOffset + REVEALED_HEIGHT - stemOffset });
    // Where the stem and the choices fill the viewport, the verdict takes priority over the stem.
    revealLayout?.({ y: initialOffset, height: VERDICT_HEIGHT });
  }, [initialOffset, stemOffset, revealLayout]);

  return (
    <>
      <View
        onLayout={({ nativeEvent }) => setInitialOffset(initialOffset ?? nativeEvent.layout.y)}
        style={styles.feedback}
      >
        <FadeIn>
          <OtherChoices
            question={question}
            choiceOrder={choiceOrder}
            chosenIndex={answer.chosenIndex}
          />
          <View style={styles.cards}>
            <FeedbackCard
              question={question}
              answer={answer}
              scheduleText={isFirstPass && !answer.isCorrect ? t('quiz.requeued') : nextStepText}
            />
            <SectionLink question={question} />
          </View>
        </FadeIn>
      </View>
      <QuestionMemo questionId={question.id} />
    </>
  );
}

const styles = StyleSheet.create({
  // The height of the first row's target replaces the parent's gap.
  feedback: { marginTop: -spacing.md },
  cards: { gap: spacing.md },
});
