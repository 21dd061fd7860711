import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LabeledProgressBar } from './LabeledProgressBar';
import { convertToPercent } from '../../utils/math';

export function TaskProgress({ label, ratio }: { label: string; ratio: number }): ReactElement {
  const percent = convertToPercent(ratio);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <LabeledProgressBar ratio={ratio} label={`${percent}%`} />
    </View>
  );
}
