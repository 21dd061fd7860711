import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Chapter } from '../../utils/content/bank';
import { ChapterArt } from '../illustrations/ChapterArt';
import { Text } from '../primitives/Text';
import { useTheme } from '../theme/theme';
import { getChapterColorName, radius, spacing } from '../theme/tokens';
import { useTranslation } from '../translation';

export function ChapterBanner({ chapter }: { chapter: Chapter }): ReactElement {
  const { t, language } = useTranslation();
  const { colors, isCompact, isLargeText } = useTheme();
  return (
    <View style={[styles.banner, { backgroundColor: colors[getChapterColorName(chapter.id)] }]}>
      <View style={styles.text}>
        <Text variant="caption" color="textMuted">
          {t('chapter.number', { chapterId: chapter.id })}
        </Text>
        <Text role="heading" variant={isCompact ? 'title' : 'headline'}>
          {chapter.title[language]}
        </Text>
      </View>
      {!isLargeText && <ChapterArt chapterId={chapter.id} size={isCompact ? 88 : 108} />}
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
