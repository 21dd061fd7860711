import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useGuardedPress, type PressHandler } from './pressGuardContext';
import { applySecondaryFont } from '../theme/fontRuns';
import { useTheme } from '../theme/theme';
import type { ColorName } from '../theme/tokens';
import type { TextVariant } from '../theme/typography';

export const MAX_FONT_SCALE = 2;
/** Large type scales less, as the systems' own titles do, so that one word still fits a line. */
export const MAX_LARGE_TYPE_FONT_SCALE = 1.5;
const LARGE_TYPE_VARIANTS: TextVariant[] = ['score', 'display', 'headline', 'title'];

type TextProps = Omit<NativeTextProps, 'onPress'> & {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  onPress?: PressHandler;
};

export function Text({
  variant = 'body',
  color = 'text',
  isCentered = false,
  maxFontSizeMultiplier,
  style,
  children,
  onPress,
  ...textProps
}: TextProps): ReactElement {
  const { colors, typography, textLanguage, fontScale } = useTheme();
  const handlePress = useGuardedPress(onPress);
  const typeStyle = typography[variant];
  const maxScale =
    maxFontSizeMultiplier ??
    (LARGE_TYPE_VARIANTS.includes(variant) ? MAX_LARGE_TYPE_FONT_SCALE : MAX_FONT_SCALE);
  // Android does not apply maxFontSizeMultiplier to lineHeight, so the cap is applied here.
  const isCapped = fontScale > maxScale;
  return (
    <NativeText
      accessibilityLanguage={textLanguage}
      allowFontScaling={!isCapped}
      maxFontSizeMultiplier={maxScale}
      style={[
        typeStyle,
        { color: colors[color] },
        isCentered && styles.centered,
        isCapped && {
          fontSize: typeStyle.fontSize * maxScale,
          lineHeight: typeStyle.lineHeight * maxScale,
        },
        style,
      ]}
      onPress={handlePress}
      {...textProps}
    >
      {applySecondaryFont(children, typeStyle.fontFamily)}
    </NativeText>
  );
}

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
