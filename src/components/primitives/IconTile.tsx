import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { createStylesHook } from '../theme/theme';

export function IconTile({ icon }: { icon: IconName }): ReactElement {
  return (
    <View style={useStyles().tile}>
      <Icon name={icon} color="accentText" />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 44,
    height: 44,
    borderRadius: 13,
    backgroundColor: colors.accentMuted,
  },
}));
