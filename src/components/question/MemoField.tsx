import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAutosave } from './useAutosave';
import { getMemoLength, MAX_MEMO_LENGTH, type MemoSaveStatus } from '../../utils/study/memo';
import { Button } from '../primitives/Button';
import { RowCard } from '../primitives/Card';
import { Icon } from '../primitives/Icon';
import { ScrollTarget } from '../primitives/ScrollArea';
import { MAX_FONT_SCALE, Text } from '../primitives/Text';
import { TextField } from '../primitives/TextField';
import { useTheme } from '../theme/theme';
import { spacing } from '../theme/tokens';
import { useTranslation } from '../translation';
import { useAnnouncement } from '../useAnnouncement';

const COUNTER_THRESHOLD = 900;
/** Four lines, which fit between the header and a keyboard. A longer memo scrolls inside. */
const EXPANDED_HEIGHT = 96;
const COLLAPSED_PADDING = 14;

type MemoFieldProps = {
  initialText: string;
  saveStatus: MemoSaveStatus;
  /** Must be stable. */
  onSave: (text: string) => void;
};

/** Must be keyed by question. */
export function MemoField({ initialText, saveStatus, onSave }: MemoFieldProps): ReactElement {
  const { t } = useTranslation();
  const { typography, fontScale } = useTheme();
  const [text, setText] = useState(initialText);
  const [isFocused, setIsFocused] = useState(false);
  const { isSaveScheduled, scheduleSave, flushSave } = useAutosave(onSave);
  const length = getMemoLength(text);
  const limitWarning =
    length > MAX_MEMO_LENGTH ? t('memo.overLimit', { count: length - MAX_MEMO_LENGTH }) : undefined;
  const isSavedWhole = saveStatus === 'saved' && !isSaveScheduled && length > 0 && !limitWarning;
  const isExpanded = isFocused || length > 0 || saveStatus === 'failed';
  const collapsedHeight =
    typography.body.lineHeight * Math.min(fontScale, MAX_FONT_SCALE) + 2 * COLLAPSED_PADDING;
  const titleColor = isFocused ? 'primary' : 'textMuted';
  useAnnouncement(limitWarning);

  return (
    <ScrollTarget isActive={isFocused}>
      <RowCard>
        <View style={isExpanded ? styles.expandedField : styles.collapsedField}>
          {isExpanded ? (
            <View style={styles.titleLine}>
              <Icon name="create-outline" color={titleColor} size={17} />
              <Text variant="caption" color={titleColor} style={styles.title}>
                {t('memo.title')}
              </Text>
              {length >= COUNTER_THRESHOLD && (
                <Text variant="caption" color="textMuted">
                  {t('memo.counter', { length, maxLength: MAX_MEMO_LENGTH })}
                </Text>
              )}
              {isSavedWhole && (
                <Text variant="caption" color="textMuted">
                  {t('memo.saved')}
                </Text>
              )}
              {saveStatus === 'failed' && (
                <Text variant="caption" color="danger">
                  {t('memo.notSaved')}
                </Text>
              )}
            </View>
          ) : (
            <Icon name="create-outline" color="textMuted" size={20} />
          )}
          {limitWarning !== undefined && (
            <Text variant="caption" color="danger">
              {limitWarning}
            </Text>
          )}
          <TextField
            multiline
            aria-label={t('memo.title')}
            initialText={initialText}
            placeholder={t('memo.placeholder')}
            style={[
              typography.body,
              isExpanded
                ? styles.expandedInput
                : [styles.collapsedInput, { height: collapsedHeight }],
            ]}
            onChangeText={(typedText) => {
              setText(typedText);
              scheduleSave(typedText);
            }}
            onFocus={() => setIsFocused(true)}
            onBlur={() => {
              setIsFocused(false);
              flushSave();
            }}
          />
          {saveStatus === 'failed' && (
            <Button variant="secondary" label={t('memo.retry')} onPress={() => onSave(text)} />
          )}
        </View>
      </RowCard>
    </ScrollTarget>
  );
}

const styles = StyleSheet.create({
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  title: { flexGrow: 1 },
  collapsedField: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  expandedField: { gap: spacing.sm, padding: spacing.lg },
  collapsedInput: { flex: 1, paddingVertical: COLLAPSED_PADDING },
  // An uncontrolled input does not grow with its text on iOS.
  expandedInput: {
    minHeight: EXPANDED_HEIGHT,
    maxHeight: EXPANDED_HEIGHT,
    textAlignVertical: 'top',
  },
});
