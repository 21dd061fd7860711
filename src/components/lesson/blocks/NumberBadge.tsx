import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../../primitives/Text';
import { createStylesHook } from '../../theme/theme';
import { radius } from '../../theme/tokens';

export const BADGE_SIZE = 24;

export function NumberBadge({ index }: { index: number }): ReactElement {
  return (
    <View style={useStyles().badge}>
      <Text variant="captionStrong" color="onPrimary" maxFontSizeMultiplier={1.2}>
        {index + 1}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: radius.chip,
    backgroundColor: colors.primary,
  },
}));
