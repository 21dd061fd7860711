import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipButton } from '../../components/primitives/Chip';
import { useTheme } from '../../components/theme/theme';
import { getChapterColorName } from '../../components/theme/tokens';
import { useTranslation } from '../../components/translation';
import { useUnlockedBank } from '../../state/hooks';
import type { Question } from '../../utils/content/bank';
import { useLessonNavigation } from '../shared/useLessonNavigation';

/** Names the topic of `question`, and opens its lesson at the start, which gives no answer away. */
export function TopicLessonChip({ question }: { question: Question }): ReactElement | null {
  const { t, language } = useTranslation();
  const { openLesson } = useLessonNavigation();
  const { isLargeText } = useTheme();
  const lesson = useUnlockedBank().sectionsById.get(question.sectionId)?.lesson;
  if (!lesson) return null;
  const topic = question.topic.title[language];
  return (
    <View style={styles.container}>
      <ChipButton
        icon="book-outline"
        // At large text sizes a topic title wraps to three lines, which hides the choices.
        label={isLargeText ? t('quiz.lesson') : topic}
        aria-label={t('quiz.topicLesson', { topic })}
        background={getChapterColorName(question.chapter)}
        onPress={() => openLesson(lesson.id)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignItems: 'flex-start' } });
