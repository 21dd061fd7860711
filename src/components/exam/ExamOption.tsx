import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatExamTitle } from './formatExamTitle';
import type { ExamId } from '../../utils/exam/mockExam';
import type { IconName } from '../primitives/Icon';
import { IconTile } from '../primitives/IconTile';
import { SelectionMark } from '../primitives/SelectionMark';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { createStylesHook, useTheme } from '../theme/theme';
import { radius, spacing } from '../theme/tokens';
import { useTranslation } from '../translation';

type ExamOptionProps = {
  examId: ExamId;
  description: string;
  icon?: IconName;
  isSelected: boolean;
  onSelect: (examId: ExamId) => void;
};

/** One option of a radio group, drawn as a row of a RowCard. */
export function ExamOption({
  examId,
  description,
  icon,
  isSelected,
  onSelect,
}: ExamOptionProps): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onSelect(examId)}
      style={[styles.row, isSelected && styles.selected]}
    >
      {icon && !isLargeText && (
        <IconTile
          icon={icon}
          background={isSelected ? 'primary' : 'surfaceMuted'}
          foreground={isSelected ? 'onPrimary' : 'textMuted'}
        />
      )}
      <View style={styles.body}>
        <Text variant="label">{formatExamTitle(examId, t)}</Text>
        <Text variant="caption" color="textMuted">
          {description}
        </Text>
      </View>
      <SelectionMark isSelected={isSelected} />
    </Touchable>
  );
}

const BORDER_WIDTH = 2;

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg - BORDER_WIDTH,
    paddingVertical: spacing.md - BORDER_WIDTH,
    borderRadius: radius.card - 1,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.transparent,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryMuted },
  body: { flex: 1, gap: 2 },
}));
