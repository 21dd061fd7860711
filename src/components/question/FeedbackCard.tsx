import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { QuestionExplanation } from './QuestionExplanation';
import { getChoiceText, type Question } from '../../utils/content/bank';
import type { SetAnswer } from '../../utils/study/studySet';
import { useContentLanguage } from '../contentLanguage';
import { Card } from '../primitives/Card';
import { SplitLine } from '../primitives/SplitLine';
import { Text } from '../primitives/Text';
import type { ColorName } from '../theme/tokens';
import { useTranslation } from '../translation';

type Verdict = 'correct' | 'wrong' | 'unknown';

const COLOR_BY_VERDICT: Record<Verdict, ColorName> = {
  correct: 'success',
  wrong: 'danger',
  unknown: 'primary',
};

type FeedbackCardProps = {
  question: Question;
  answer: SetAnswer;
  /** Says when the question is asked again. */
  scheduleText: string;
};

export function FeedbackCard({ question, answer, scheduleText }: FeedbackCardProps): ReactElement {
  const { t } = useTranslation();
  const { questionLanguage } = useContentLanguage();
  const verdict = getVerdict(answer);
  // Fixed at mount, so that a language switch repeats neither the announcement nor the haptic.
  const [announcement] = useState(() =>
    t(`quiz.announcements.${verdict}`, {
      text: getChoiceText(question[questionLanguage], question.correctIndex),
    }),
  );

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(announcement);
    impactAsync(verdict === 'wrong' ? ImpactFeedbackStyle.Medium : ImpactFeedbackStyle.Light).catch(
      console.warn,
    );
  }, [announcement, verdict]);

  return (
    <Card>
      <SplitLine>
        <Text role="heading" variant="heading" color={COLOR_BY_VERDICT[verdict]}>
          {t(`quiz.${verdict}`)}
        </Text>
        <Text variant="caption" color="textMuted">
          {scheduleText}
        </Text>
      </SplitLine>
      <QuestionExplanation question={question} />
    </Card>
  );
}

function getVerdict({ chosenIndex, isCorrect }: SetAnswer): Verdict {
  if (chosenIndex === null) return 'unknown';
  return isCorrect ? 'correct' : 'wrong';
}
