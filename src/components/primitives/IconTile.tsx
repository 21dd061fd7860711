import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { useTheme } from '../theme/theme';
import type { ColorName } from '../theme/tokens';

type IconTileProps = { icon: IconName; background?: ColorName; foreground?: ColorName };

export function IconTile({
  icon,
  background = 'accentMuted',
  foreground = 'accentText',
}: IconTileProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 44,
    height: 44,
    borderRadius: 13,
  },
});
