import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useTranslation } from '../translation';
import { MAX_FONT_SCALE } from './Text';
import { useTheme } from '../theme/theme';

/** `text` is the latest typed text. It reaches the input only on mount. */
type TextFieldProps = Omit<TextInputProps, 'value' | 'defaultValue' | 'maxLength'> & {
  text: string;
};

/** An uncontrolled input: `value` and `maxLength` both interrupt IME composition on iOS. */
export function TextField(props: TextFieldProps): ReactElement {
  const { isDark, fontScale } = useTheme();
  const { language } = useTranslation();
  // A native input reverts to its defaultValue when its text style changes, so it is remounted.
  return <UncontrolledInput key={`${isDark} ${fontScale} ${language}`} {...props} />;
}

function UncontrolledInput({ text, style, ...inputProps }: TextFieldProps): ReactElement {
  const { colors, typography } = useTheme();
  const [initialText] = useState(text);
  return (
    <TextInput
      defaultValue={initialText}
      placeholderTextColor={colors.textMuted}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.input, { color: colors.text, fontFamily: typography.body.fontFamily }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({ input: { padding: 0, outlineStyle: 'solid', outlineWidth: 0 } });
