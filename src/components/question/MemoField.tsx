import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { useAutosave } from './useAutosave';
import { getMemoLength, MAX_MEMO_LENGTH } from '../../utils/memo';
import { Button } from '../primitives/Button';
import { Card } from '../primitives/Card';
import { Icon } from '../primitives/Icon';
import { ScrollTarget } from '../primitives/ScrollArea';
import { MAX_FONT_SCALE, Text } from '../primitives/Text';
import { createStylesHook, useTheme } from '../theme/theme';
import { MIN_TARGET_SIZE, spacing } from '../theme/tokens';

const COUNTER_THRESHOLD = 900;

type MemoFieldProps = {
  savedText: string;
  /** Text that was typed earlier and could not be saved. */
  unsavedText: string | undefined;
  /** Must be stable. Resolves to false when the write fails. */
  onSave: (text: string) => Promise<boolean>;
};

/** Reads its text props once, so it must be keyed by question. */
export function MemoField({ savedText, unsavedText, onSave }: MemoFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, typography } = useTheme();
  const [initialText] = useState(unsavedText ?? savedText);
  const [length, setLength] = useState(() => getMemoLength(initialText));
  const [isFocused, setIsFocused] = useState(false);
  const { saveStatus, scheduleSave, flushSave } = useAutosave(onSave, unsavedText);

  return (
    <ScrollTarget isActive={isFocused}>
      <Card>
        <View style={styles.titleLine}>
          <Icon name="create-outline" color={isFocused ? 'primary' : 'textMuted'} size={17} />
          <Text variant="caption" color={isFocused ? 'primary' : 'textMuted'} style={styles.title}>
            {t('memo.title')}
          </Text>
          {length >= COUNTER_THRESHOLD && (
            <Text variant="caption" color="textMuted">
              {t('memo.counter', { length, maxLength: MAX_MEMO_LENGTH })}
            </Text>
          )}
          {saveStatus === 'saved' && length > 0 && length <= MAX_MEMO_LENGTH && (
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
        {length > MAX_MEMO_LENGTH && (
          <Text aria-live="polite" variant="caption" color="danger">
            {t('memo.overLimit', { count: length - MAX_MEMO_LENGTH })}
          </Text>
        )}
        {/* `value` and `maxLength` both interrupt IME composition on iOS. */}
        <TextInput
          multiline
          aria-label={t('memo.title')}
          defaultValue={initialText}
          placeholder={t('memo.placeholder')}
          placeholderTextColor={colors.textMuted}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[typography.body, styles.input]}
          onChangeText={(text) => {
            setLength(getMemoLength(text));
            scheduleSave(text);
          }}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            void flushSave();
          }}
        />
        {saveStatus === 'failed' && (
          <Button variant="secondary" label={t('memo.retry')} onPress={flushSave} />
        )}
      </Card>
    </ScrollTarget>
  );
}

const useStyles = createStylesHook((colors) => ({
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  title: { flexGrow: 1 },
  input: {
    minHeight: MIN_TARGET_SIZE,
    // A longer memo scrolls inside the field, so the card fits between the header and a keyboard.
    maxHeight: 120,
    padding: 0,
    color: colors.text,
    textAlignVertical: 'top',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
