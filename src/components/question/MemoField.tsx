import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAutosave } from './useAutosave';
import { getMemoLength, MAX_MEMO_LENGTH, type MemoSaveStatus } from '../../utils/study/memo';
import { Button } from '../primitives/Button';
import { Card } from '../primitives/Card';
import { Icon } from '../primitives/Icon';
import { ScrollTarget } from '../primitives/ScrollArea';
import { Text } from '../primitives/Text';
import { TextField } from '../primitives/TextField';
import { useTheme } from '../theme/theme';
import { MIN_TARGET_SIZE, spacing } from '../theme/tokens';
import { useTranslation } from '../translation';
import { useAnnouncement } from '../useAnnouncement';

const COUNTER_THRESHOLD = 900;
/** Four lines, which fit between the header and a keyboard. A longer memo scrolls inside. */
const EXPANDED_HEIGHT = 96;

type MemoFieldProps = {
  initialText: string;
  saveStatus: MemoSaveStatus;
  /** Must be stable. */
  onSave: (text: string) => void;
};

/** Must be keyed by question. */
export function MemoField({ initialText, saveStatus, onSave }: MemoFieldProps): ReactElement {
  const { t } = useTranslation();
  const { typography } = useTheme();
  const [text, setText] = useState(initialText);
  const [isFocused, setIsFocused] = useState(false);
  const { isSaveScheduled, scheduleSave, flushSave } = useAutosave(onSave);
  const length = getMemoLength(text);
  const limitWarning =
    length > MAX_MEMO_LENGTH ? t('memo.overLimit', { count: length - MAX_MEMO_LENGTH }) : undefined;
  const isSavedWhole = saveStatus === 'saved' && !isSaveScheduled && length > 0 && !limitWarning;
  const titleColor = isFocused ? 'primary' : 'textMuted';
  useAnnouncement(limitWarning);

  return (
    <ScrollTarget isActive={isFocused}>
      <Card>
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
          style={[typography.body, styles.input, (isFocused || length > 0) && styles.expandedInput]}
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
      </Card>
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
  input: { minHeight: MIN_TARGET_SIZE, maxHeight: EXPANDED_HEIGHT, textAlignVertical: 'top' },
  // An uncontrolled input does not grow with its text on iOS.
  expandedInput: { minHeight: EXPANDED_HEIGHT },
});
