import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { LessonArt } from '../../components/lesson/LessonArt';
import { SplitLine } from '../../components/primitives/SplitLine';
import { Text } from '../../components/primitives/Text';
import { useTheme } from '../../components/theme/theme';
import { spacing } from '../../components/theme/tokens';
import { useTranslation } from '../../components/translation';
import { useFullBank } from '../../state/hooks';
import { findChapter, getChapterLessons } from '../../utils/content/bank';

/** One scrolling row, so that a chapter of any length leaves the products in view. */
export function LockedLessons({ chapterId }: { chapterId: number }): ReactElement {
  const { t, language } = useTranslation();
  const { isLargeText } = useTheme();
  const bank = useFullBank();
  const lessons = getChapterLessons(bank, chapterId);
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
          <View style={[styles.lesson, isLargeText && styles.largeTextLesson]}>
            <LessonArt lesson={lesson} size={64} />
            <Text variant="small" isCentered>
              {lesson.title[language]}
            </Text>
          </View>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  list: { marginHorizontal: -spacing.xl },
  listContent: { gap: spacing.xs, paddingHorizontal: spacing.xs },
  lesson: { alignItems: 'center', gap: 6, width: 106 },
  largeTextLesson: { width: 200 },
});
