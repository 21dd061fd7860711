import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '../primitives/Chip';

type ScoreChipProps = { isPassed: boolean; label: string };

export function ScoreChip({ isPassed, label }: ScoreChipProps): ReactElement {
  return (
    <View>
      <Chip
        label={label}
        background={isPassed ? 'successMuted' : 'accentMuted'}
        foreground={isPassed ? 'success' : 'accentText'}
      />
    </View>
  );
}
