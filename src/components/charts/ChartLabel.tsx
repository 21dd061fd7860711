import type { ReactElement } from 'react';

import { Text } from '../primitives/Text';

/** Seven columns of labels must fit 320 points. */
const MAX_LABEL_FONT_SCALE = 1.2;

export function ChartLabel({ text }: { text: string }): ReactElement {
  return (
    <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
      {text}
    </Text>
  );
}
