import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { useTheme } from '../theme/theme';
import { radius, spacing, type ColorName } from '../theme/tokens';
import { useTranslation } from '../translation';

export type ChoiceStatus = 'idle' | 'selected' | 'correct' | 'wrong' | 'dimmed';

type ChoiceAppearance = {
  background: ColorName;
  border: ColorName;
  badge: ColorName;
  onBadge: ColorName;
  icon?: IconName;
};

const APPEARANCE_BY_STATUS: Record<ChoiceStatus, ChoiceAppearance> = {
  idle: { background: 'surface', border: 'border', badge: 'surfaceMuted', onBadge: 'textMuted' },
  dimmed: {
    background: 'background',
    border: 'border',
    badge: 'surfaceMuted',
    onBadge: 'textMuted',
  },
  selected: {
    background: 'primaryMuted',
    border: 'primary',
    badge: 'primary',
    onBadge: 'onPrimary',
  },
  correct: {
    background: 'successMuted',
    border: 'success',
    badge: 'success',
    onBadge: 'onPrimary',
    icon: 'checkmark',
  },
  wrong: {
    background: 'dangerMuted',
    border: 'danger',
    badge: 'danger',
    onBadge: 'onPrimary',
    icon: 'close',
  },
};

type ChoiceButtonProps = {
  text: string;
  status: ChoiceStatus;
  letter?: string;
  /** `radio` where the choice can be changed afterwards. */
  role: 'button' | 'radio' | 'group';
  /** Without it the choice is disabled. */
  onPress?: () => void;
};

export function ChoiceButton({
  text,
  status,
  letter,
  role,
  onPress,
}: ChoiceButtonProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { background, border, badge, onBadge, icon } = APPEARANCE_BY_STATUS[status];
  const isGraded = status === 'correct' || status === 'wrong';
  return (
    <Touchable
      role={role}
      aria-label={isGraded ? t(`question.${status}Choice`, { text }) : text}
      aria-checked={role === 'radio' ? status === 'selected' : undefined}
      disabled={!onPress}
      onPress={onPress}
      style={[styles.choice, { backgroundColor: colors[background], borderColor: colors[border] }]}
    >
      <View style={[styles.badge, { backgroundColor: colors[badge] }]}>
        {icon ? (
          <Icon name={icon} color={onBadge} size={20} />
        ) : (
          <Text variant="captionStrong" color={onBadge} maxFontSizeMultiplier={1.4}>
            {letter}
          </Text>
        )}
      </View>
      <Text variant="option" color={status === 'dimmed' ? 'textMuted' : 'text'} style={styles.text}>
        {text}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 60,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.control,
    borderWidth: 1,
    borderBottomWidth: 4,
  },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 30,
    height: 30,
    borderRadius: 10,
  },
  text: { flex: 1 },
});
