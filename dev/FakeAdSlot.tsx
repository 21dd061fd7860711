import { useEffect, type ComponentType } from 'react';
import { View } from 'react-native';

import type { AdSlotProps } from '../src/components/platform/platformComponents';
import { Text } from '../src/components/primitives/Text';
import { createStylesHook } from '../src/components/theme/theme';
import { radius, spacing } from '../src/components/theme/tokens';

/** A `slow` ad calls neither `onLoad` nor `onError`. */
export function createFakeAdSlot(
  adStatus: 'loaded' | 'slow' | 'failed' | 'throws',
): ComponentType<AdSlotProps> {
  return function FakeAdSlot({ onLoad, onError }) {
    const styles = useStyles();

    useEffect(() => {
      if (adStatus === 'loaded') onLoad();
      if (adStatus === 'failed') onError();
    }, [onLoad, onError]);

    if (adStatus === 'throws') throw new Error('Injected fault: adStatus=throws');
    return (
      <View style={styles.placeholder}>
        <Text variant="caption" color="textMuted">
          Ad placeholder
        </Text>
      </View>
    );
  };
}

const useStyles = createStylesHook((colors) => ({
  placeholder: {
    alignItems: 'center',
    padding: spacing.xl,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceMuted,
  },
}));
