import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../primitives/Text';
import { useTheme } from '../theme/theme';
import { getChapterColorName, radius, spacing } from '../theme/tokens';

type TitleBannerProps = {
  chapterId: number;
  caption: string;
  title: string;
  renderArt: (size: number) => ReactElement;
};

/** The title of a chapter or lesson, on the chapter's color. */
export function TitleBanner({
  chapterId,
  caption,
  title,
  renderArt,
}: TitleBannerProps): ReactElement {
  const { colors, isCompact, isLargeText } = useTheme();
  return (
    <View style={[styles.banner, { backgroundColor: colors[getChapterColorName(chapterId)] }]}>
      <View style={styles.text}>
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
        <Text role="heading" variant={isCompact ? 'title' : 'headline'}>
          {title}
        </Text>
      </View>
      {!isLargeText && renderArt(isCompact ? 88 : 108)}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xl,
    paddingRight: spacing.xs,
    paddingVertical: spacing.lg,
    borderRadius: radius.hero,
  },
  text: { flex: 1, gap: 2, paddingRight: spacing.xs },
});
