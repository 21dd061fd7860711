import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { estimateMaxPhraseWidth } from '../../utils/content/figureLayout';
import { insertLineBreaks } from '../../utils/content/lineBreaks';
import { Text } from '../primitives/Text';
import { useTheme } from '../theme/theme';
import { getChapterColorName, MAX_CONTENT_WIDTH, radius, spacing } from '../theme/tokens';

/** The horizontal padding of the screen, the banner and its text. */
const TOTAL_PADDING = 3 * spacing.xl + 2 * spacing.xs;
const MIN_ART_SIZE = 64;

type TitleBannerProps = {
  chapterId: number;
  caption: string;
  title: string;
  renderArt: (size: number) => ReactElement;
  /** Shown under the title and art, at the banner's width. */
  children?: ReactNode;
};

/** The title of a chapter or lesson, on the chapter's color. */
export function TitleBanner({
  chapterId,
  caption,
  title,
  renderArt,
  children,
}: TitleBannerProps): ReactElement {
  const { colors, typography, fontScale, isCompact, isLargeText } = useTheme();
  const contentWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - TOTAL_PADDING;
  const variant = isCompact ? 'title' : 'headline';
  const fontSize = typography[variant].fontSize * fontScale;
  // The art shrinks so that a Japanese phrase stays on one line.
  const freeWidth = contentWidth - fontSize * estimateMaxPhraseWidth([title]);
  const artSize = Math.min(isCompact ? 88 : 108, Math.max(MIN_ART_SIZE, freeWidth));
  const titleWidth = isLargeText ? contentWidth : contentWidth - artSize;

  return (
    <View style={[styles.banner, { backgroundColor: colors[getChapterColorName(chapterId)] }]}>
      <View style={styles.titleRow}>
        <View style={styles.text}>
          <Text variant="caption" color="textMuted">
            {caption}
          </Text>
          <Text role="heading" aria-label={title} variant={variant}>
            {insertLineBreaks(title, titleWidth / fontSize)}
          </Text>
        </View>
        {!isLargeText && renderArt(artSize)}
      </View>
      {children && <View style={styles.details}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { gap: spacing.xs, paddingVertical: spacing.lg, borderRadius: radius.hero },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xl,
    paddingRight: spacing.xs,
  },
  details: { gap: spacing.sm, paddingHorizontal: spacing.xl },
  text: { flex: 1, gap: 2, paddingRight: spacing.xs },
});
