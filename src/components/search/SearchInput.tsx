import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../primitives/Icon';
import { IconButton } from '../primitives/IconButton';
import { TextField } from '../primitives/TextField';
import { createStylesHook } from '../theme/theme';
import { MIN_TARGET_SIZE, radius, spacing } from '../theme/tokens';
import { useTranslation } from '../translation';

type SearchInputProps = {
  initialText: string;
  hasText: boolean;
  onChangeText: (text: string) => void;
  onClear: () => void;
};

export function SearchInput({
  initialText,
  hasText,
  onChangeText,
  onClear,
}: SearchInputProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Icon name="search-outline" color="textMuted" size={19} />
      <TextField
        autoFocus
        role="searchbox"
        aria-label={t('search.title')}
        autoCapitalize="none"
        returnKeyType="search"
        initialText={initialText}
        placeholder={t('search.placeholder')}
        onChangeText={onChangeText}
        style={styles.input}
      />
      {hasText && (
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
  // No lineHeight: on iOS it pushes a single line of text off center.
  input: { flex: 1, minWidth: 0, minHeight: MIN_TARGET_SIZE, fontSize: 16 },
}));
