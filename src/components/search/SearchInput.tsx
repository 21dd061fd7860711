import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { Icon } from '../primitives/Icon';
import { IconButton } from '../primitives/IconButton';
import { MAX_FONT_SCALE } from '../primitives/Text';
import { createStylesHook, useTheme } from '../theme/theme';
import { MIN_TARGET_SIZE, radius, spacing } from '../theme/tokens';

type SearchInputProps = { text: string; onChangeText: (text: string) => void; onClear: () => void };

/** Shows `text` as it was on mount: a controlled `value` interrupts IME composition on iOS. */
export function SearchInput({ text, onChangeText, onClear }: SearchInputProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, typography } = useTheme();
  const [initialText] = useState(text);
  return (
    <View style={styles.field}>
      <Icon name="search-outline" color="textMuted" size={19} />
      <TextInput
        autoFocus
        role="searchbox"
        aria-label={t('search.title')}
        autoCapitalize="none"
        returnKeyType="search"
        defaultValue={initialText}
        placeholder={t('search.placeholder')}
        placeholderTextColor={colors.textMuted}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onChangeText={onChangeText}
        // No lineHeight: on iOS it pushes a single line of text off center.
        style={[styles.input, { fontFamily: typography.body.fontFamily }]}
      />
      {text !== '' && (
        <IconButton
          icon="close-circle"
          color="textMuted"
          size={20}
          label={t('search.clear')}
          onPress={onClear}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginRight: 10,
    paddingLeft: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    padding: 0,
    fontSize: 16,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
