import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { ChoiceNote } from './ChoiceNote';
import { TermList } from './TermList';
import { getChoiceText, type Question } from '../../utils/content/bank';
import type { SetAnswer } from '../../utils/study/studySet';
import { MarkedText } from '../markedText/MarkedText';
import { Card } from '../primitives/Card';
import { FadeIn } from '../primitives/FadeIn';
import { ScrollTarget } from '../primitives/ScrollArea';
import { SplitLine } from '../primitives/SplitLine';
import { Text } from '../primitives/Text';
import { useTranslation } from '../translation';

/** Shows that the lesson link follows. */
const TRAILING_HEIGHT = 44;

type FeedbackCardProps = {
  question: Question;
  answer: SetAnswer;
  /** Says when the question is asked again. */
  scheduleText: string;
};

export function FeedbackCard({
  question,
  answer: { chosenIndex, isCorrect },
  scheduleText,
}: FeedbackCardProps): ReactElement {
  const { t, language } = useTranslation();
  const questionText = question[language];
  const correctText = getChoiceText(questionText, question.correctIndex);
  const choiceNote = questionText.choiceNotes[chosenIndex];
  const announcement = isCorrect
    ? t('quiz.correct')
    : t('quiz.wrongAnnouncement', { text: correctText });

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(announcement);
    impactAsync(isCorrect ? ImpactFeedbackStyle.Light : ImpactFeedbackStyle.Medium).catch(
      console.warn,
    );
  }, [announcement, isCorrect]);

  return (
    <ScrollTarget trailingHeight={TRAILING_HEIGHT}>
      <FadeIn>
        <Card>
          <SplitLine>
            <Text role="heading" variant="heading" color={isCorrect ? 'success' : 'danger'}>
              {isCorrect ? t('quiz.correct') : t('quiz.wrong')}
            </Text>
            <Text variant="caption" color="textMuted">
              {scheduleText}
            </Text>
          </SplitLine>
          {/* On a short screen, the correct choice has scrolled out of view. */}
          {!isCorrect && (
            <Text variant="bodyStrong" color="success">
              {t('quiz.answer', { text: correctText })}
            </Text>
          )}
          <MarkedText markup={questionText.explanation} />
          {choiceNote ? (
            <ChoiceNote
              title={t('quiz.whyNot', { text: getChoiceText(questionText, chosenIndex) })}
              note={choiceNote}
            />
          ) : null}
          <TermList terms={question.terms} />
        </Card>
      </FadeIn>
    </ScrollTarget>
  );
}
