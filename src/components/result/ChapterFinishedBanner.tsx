import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MasteryCounts } from '../../utils/study/mastery';
import { ChapterDrawing } from '../illustrations/ChapterArt';
import { MasteryBar } from '../mastery/MasteryBar';
import { MasteryLegend } from '../mastery/MasteryLegend';
import { Text } from '../primitives/Text';
import { useTheme } from '../theme/theme';
import { getChapterColorName, radius, spacing } from '../theme/tokens';
import { useAnnouncement } from '../useAnnouncement';

type ChapterFinishedBannerProps = {
  chapterId: number;
  headline: string;
  caption: string;
  counts: MasteryCounts;
};

export function ChapterFinishedBanner({
  chapterId,
  headline,
  caption,
  counts,
}: ChapterFinishedBannerProps): ReactElement {
  const { colors, isCompact, isLargeText } = useTheme();
  useAnnouncement(headline);
  return (
    <View style={[styles.banner, { backgroundColor: colors[getChapterColorName(chapterId)] }]}>
      <View style={styles.title}>
        {!isLargeText && <ChapterDrawing chapterId={chapterId} size={isCompact ? 80 : 120} />}
        <Text role="heading" variant={isCompact ? 'headline' : 'display'} isCentered>
          {headline}
        </Text>
        <Text variant="bodyMedium" color="textMuted" isCentered>
          {caption}
        </Text>
      </View>
      <MasteryBar counts={counts} height={10} />
      <MasteryLegend counts={counts} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.md,
    padding: spacing.xl,
    borderRadius: radius.hero,
  },
  title: { alignItems: 'center', gap: 2, marginBottom: spacing.xs },
});
