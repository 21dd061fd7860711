import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { MAX_FONT_SCALE } from './Text';
import { useTheme } from '../theme/theme';
import type { FontFamily } from '../theme/typography';

/** An input has a single font, and users type Japanese in either app language. */
const INPUT_FONT_FAMILY: FontFamily = 'ZenKakuGothicNew_500Medium';

type InputProps = Omit<TextInputProps, 'value' | 'defaultValue' | 'maxLength'>;

type TextFieldProps = InputProps & {
  /** Later values are ignored. */
  initialText: string;
  onChangeText: (text: string) => void;
};

/** An uncontrolled input: `value` and `maxLength` both interrupt IME composition on iOS. */
export function TextField({
  initialText,
  onChangeText,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { isDark, fontScale, typography } = useTheme();
  const textRef = useRef(initialText);
  return (
    <UncontrolledInput
      // A native input reverts to its defaultValue when its text style changes, so it is remounted.
      key={`${isDark} ${fontScale} ${typography.body.lineHeight}`}
      getLatestText={() => textRef.current}
      onChangeText={(text) => {
        textRef.current = text;
        onChangeText(text);
      }}
      {...inputProps}
    />
  );
}

type UncontrolledInputProps = InputProps & {
  /** Called once, on mount. */
  getLatestText: () => string;
};

function UncontrolledInput({
  getLatestText,
  style,
  ...inputProps
}: UncontrolledInputProps): ReactElement {
  const { colors } = useTheme();
  const [initialText] = useState(getLatestText);
  return (
    <TextInput
      defaultValue={initialText}
      placeholderTextColor={colors.textMuted}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.input, { color: colors.text }, style, { fontFamily: INPUT_FONT_FAMILY }]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({ input: { padding: 0, outlineStyle: 'solid', outlineWidth: 0 } });
