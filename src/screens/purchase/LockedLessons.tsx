import type { ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { LessonArt } from '../../components/lesson/LessonArt';
import { SplitLine } from '../../components/primitives/SplitLine';
import { Text } from '../../components/primitives/Text';
import { useTheme } from '../../components/theme/theme';
import { MAX_CONTENT_WIDTH, spacing } from '../../components/theme/tokens';
import { useTranslation } from '../../components/translation';
import { useFullBank } from '../../state/hooks';
import { findChapter, getChapterLessons } from '../../utils/content/bank';
import { insertLineBreaks } from '../../utils/content/lineBreaks';

/** The next lesson's drawing is cut off at this width, to show that the row scrolls. */
const CLIPPED_ITEM_WIDTH = 32;

/** One scrolling row, so that a chapter of any length leaves the products in view. */
export function LockedLessons({ chapterId }: { chapterId: number }): ReactElement {
  const { t, language } = useTranslation();
  const { isLargeText, typography, fontScale } = useTheme();
  const bank = useFullBank();
  const lessons = getChapterLessons(bank, chapterId);
  const rowWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - spacing.xl;
  const itemWidth = (rowWidth - CLIPPED_ITEM_WIDTH) / (isLargeText ? 1 : 3);
  const titleWidthEm = (itemWidth - spacing.md) / (typography.small.fontSize * fontScale);
  return (
    <View style={styles.container}>
      <SplitLine>
        <Text role="heading" variant="bodyStrong">
          {findChapter(bank, chapterId)?.title[language]}
        </Text>
        <Text variant="caption" color="textMuted">
          {t('unlock.lessonCount', { count: lessons.length })}
        </Text>
      </SplitLine>
      <FlatList
        horizontal
        tabIndex={0}
        data={lessons}
        initialNumToRender={5}
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.listContent}
        renderItem={({ item: lesson }) => (
          <View style={[styles.lesson, { width: itemWidth }]}>
            <LessonArt lesson={lesson} size={64} />
            <Text variant="small">{insertLineBreaks(lesson.title[language], titleWidthEm)}</Text>
          </View>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  list: { marginHorizontal: -spacing.xl },
  listContent: { paddingLeft: spacing.xl },
  lesson: { gap: 6, paddingRight: spacing.md },
});
