import type { ReactElement } from 'react';
import { View } from 'react-native';

import { STREAK_MILESTONES, type StreakMilestone } from '../../utils/study/milestones';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { createStylesHook, useTheme } from '../theme/theme';
import { radius, spacing } from '../theme/tokens';
import { useTranslation } from '../translation';
import { useAnnouncement } from '../useAnnouncement';

export function StreakMilestoneCard({ milestone }: { milestone: StreakMilestone }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const title = t('milestones.streak', { dayCount: milestone });
  const nextMilestone = STREAK_MILESTONES.find((dayCount) => dayCount > milestone);
  useAnnouncement(title);
  return (
    <View style={styles.card}>
      {!isLargeText && (
        <View style={styles.badge}>
          <Icon name="flame" color="danger" size={28} />
        </View>
      )}
      <View style={styles.text}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text variant="caption" color="accentText">
          {nextMilestone
            ? t('milestones.nextStreak', { dayCount: nextMilestone })
            : t('milestones.lastStreak')}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.accentMuted,
  },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 48,
    height: 48,
    borderRadius: radius.chip,
    backgroundColor: colors.surface,
  },
  text: { flex: 1 },
}));
