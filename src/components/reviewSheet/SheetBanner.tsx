import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { MisoBarrel } from '../illustrations/MisoBarrel';
import { Text } from '../primitives/Text';
import { createStylesHook, useTheme } from '../theme/theme';
import { radius, spacing } from '../theme/tokens';

const ART_SIZE = 64;

export function SheetBanner({ title, caption }: { title: string; caption: string }): ReactElement {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  return (
    <View style={styles.banner}>
      <View style={styles.text}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
      </View>
      {!isLargeText && (
        <Svg aria-hidden width={ART_SIZE} height={ART_SIZE} viewBox="0 0 96 96">
          <MisoBarrel />
        </Svg>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.md,
    paddingLeft: spacing.xl,
    borderRadius: radius.hero,
    backgroundColor: colors.accentMuted,
  },
  text: { flex: 1, gap: 2 },
}));
