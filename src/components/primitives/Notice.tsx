import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useTheme } from '../theme/theme';
import { MIN_TARGET_SIZE, radius, spacing } from '../theme/tokens';
import { useAnnouncement } from '../useAnnouncement';

type NoticeProps = {
  tone: 'success' | 'warning';
  icon: IconName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
};

/** A message that stays in the content for as long as its state holds. */
export function Notice({ tone, icon, title, message, action }: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = tone === 'success' ? colors.successMuted : colors.accentMuted;
  useAnnouncement(title);
  return (
    <View style={[styles.notice, { backgroundColor }]}>
      <Icon name={icon} color={tone === 'success' ? 'success' : 'accentText'} />
      <View style={styles.body}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="textMuted">
          {message}
        </Text>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text variant="bodyStrong" color="primary">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg, borderRadius: radius.card },
  body: { flex: 1, gap: 2 },
  action: { justifyContent: 'center', minHeight: MIN_TARGET_SIZE, marginBottom: -spacing.sm },
});
