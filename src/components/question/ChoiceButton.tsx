import type { ReactElement, ReactNode } from 'react';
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
    icon: 'close',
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

const BADGE_SIZE = 30;
const HORIZONTAL_PADDING = 14;

type ChoiceButtonProps = {
  text: string;
  status: ChoiceStatus;
  letter?: string;
  /** `radio` where the choice can be changed afterwards. */
  role: 'button' | 'radio' | 'group';
  /** Shown beside `text`, or under it if they do not fit one line. */
  translation?: ReactNode;
  /** Shown under the text. Screen readers read it separately, as its language can differ. */
  note?: ReactNode;
  /** Without it the choice is disabled. */
  onPress?: () => void;
};

export function ChoiceButton({
  text,
  status,
  letter,
  role,
  translation,
  note,
  onPress,
}: ChoiceButtonProps): ReactElement {
  const { t } = useTranslation();
  const { colors, isCompact } = useTheme();
  const { background, border, badge, onBadge, icon } = APPEARANCE_BY_STATUS[status];
  const isGraded = status === 'correct' || status === 'wrong';
  const cardStyle = [
    styles.card,
    isCompact && styles.compactCard,
    { backgroundColor: colors[background], borderColor: colors[border] },
  ];
  return (
    <View style={note ? cardStyle : undefined}>
      <Touchable
        role={role}
        aria-label={isGraded ? t(`question.${status}Choice`, { text }) : text}
        aria-checked={role === 'radio' ? status === 'selected' : undefined}
        disabled={!onPress}
        onPress={onPress}
        style={[styles.choice, note ? styles.choiceAboveNote : cardStyle]}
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
        <View style={styles.texts}>
          <Text variant="option" style={styles.text}>
            {text}
          </Text>
          {translation && <View style={styles.text}>{translation}</View>}
        </View>
      </Touchable>
      {note && <View style={[styles.note, !isCompact && styles.indentedNote]}>{note}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 60, borderRadius: radius.control, borderWidth: 1, borderBottomWidth: 4 },
  compactCard: { minHeight: 52 },
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: HORIZONTAL_PADDING,
    paddingVertical: spacing.sm,
  },
  choiceAboveNote: { paddingBottom: 2 },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: 10,
  },
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  text: { flexShrink: 1 },
  note: { paddingHorizontal: HORIZONTAL_PADDING, paddingBottom: 10 },
  indentedNote: { marginLeft: BADGE_SIZE + spacing.md },
});
