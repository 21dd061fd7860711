import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { WeakTopic } from '../../utils/progress/weakestTopics';
import { ChapterArt } from '../illustrations/ChapterArt';
import { ChipButton } from '../primitives/Chip';
import { ListRow } from '../primitives/ListRow';
import { Text } from '../primitives/Text';
import { useTheme } from '../theme/theme';
import { spacing } from '../theme/tokens';
import { useTranslation } from '../translation';

type WeakTopicRowProps = {
  weakTopic: WeakTopic;
  onRead: (lessonId: string) => void;
  onPractice: () => void;
};

export function WeakTopicRow({
  weakTopic: { topic, weakCount, totalCount, lesson },
  onRead,
  onPractice,
}: WeakTopicRowProps): ReactElement {
  const { t, language } = useTranslation();
  const { isCompact } = useTheme();
  const title = topic.title[language];
  const actions = (
    <View style={styles.actions}>
      {lesson && (
        <ChipButton
          label={t('progress.read')}
          aria-label={t('progress.readLabel', { title: lesson.title[language] })}
          onPress={() => onRead(lesson.id)}
        />
      )}
      <ChipButton
        label={t('progress.practice')}
        aria-label={t('progress.practiceLabel', { title })}
        background="primaryMuted"
        foreground="primary"
        onPress={onPractice}
      />
    </View>
  );
  return (
    <ListRow
      leading={<ChapterArt chapterId={topic.chapterId} size={40} />}
      trailing={!isCompact && actions}
    >
      <Text variant="bodyStrong">{title}</Text>
      <Text variant="caption" color="textMuted">
        {t('progress.weakShare', { count: weakCount, totalCount })}
      </Text>
      {isCompact && actions}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
