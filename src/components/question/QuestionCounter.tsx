import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LabeledProgressBar } from '../primitives/LabeledProgressBar';
import type { ColorName } from '../theme/tokens';
import { useTranslation } from '../translation';

type QuestionCounterProps = { index: number; totalCount: number; color: ColorName; height: number };

export function QuestionCounter({
  index,
  totalCount,
  color,
  height,
}: QuestionCounterProps): ReactElement {
  const { t } = useTranslation();
  const questionNumber = index + 1;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('question.counter', { questionNumber, totalCount })}
    >
      <LabeledProgressBar
        ratio={questionNumber / totalCount}
        color={color}
        height={height}
        label={`${questionNumber}/${totalCount}`}
      />
    </View>
  );
}
