import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../../components/primitives/Icon';
import { Text } from '../../components/primitives/Text';
import { Touchable } from '../../components/primitives/Touchable';
import { createStylesHook, useTheme } from '../../components/theme/theme';
import { radius, spacing } from '../../components/theme/tokens';
import { useTranslation } from '../../components/translation';
import { useStackNavigation } from '../navigation/routes';

const SHORTCUTS = [
  { routeName: 'RandomSetup', icon: 'shuffle-outline', labelKey: 'random.title' },
  { routeName: 'Bookmarks', icon: 'bookmark-outline', labelKey: 'bookmarks.title' },
  { routeName: 'WeakSpots', icon: 'barbell-outline', labelKey: 'weakSpots.title' },
  { routeName: 'ExamSetup', icon: 'timer-outline', labelKey: 'exam.title' },
] as const;

export function ShortcutGrid(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isCompact } = useTheme();
  const navigation = useStackNavigation();
  return (
    <View style={styles.grid}>
      {SHORTCUTS.map(({ routeName, icon, labelKey }) => (
        <Touchable
          key={routeName}
          onPress={() => navigation.navigate(routeName)}
          style={[styles.shortcut, isCompact && styles.halfWidth]}
        >
          <Icon name={icon} color="primary" />
          <Text variant="small" isCentered>
            {t(labelKey)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  shortcut: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: 10,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  halfWidth: { minWidth: '45%' },
}));
