import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ChapterArt } from '../../components/illustrations/ChapterArt';
import { RowCard } from '../../components/primitives/Card';
import { Chip } from '../../components/primitives/Chip';
import { IconTile } from '../../components/primitives/IconTile';
import { ListRow } from '../../components/primitives/ListRow';
import { SectionHeader } from '../../components/primitives/SectionHeader';
import { Text } from '../../components/primitives/Text';
import { useTheme } from '../../components/theme/theme';
import { useTranslation } from '../../components/translation';
import { convertToPercent } from '../../utils/math';
import { findWeakestTopics, MIN_TOPIC_ANSWER_COUNT } from '../../utils/progress/progressStatistics';
import type { StudySnapshot } from '../../utils/study/studySource';
import { useStudyNavigation } from '../shared/useStudyNavigation';

export function WeakestTopics({ snapshot }: { snapshot: StudySnapshot }): ReactElement {
  const { t, language } = useTranslation();
  const { isCompact } = useTheme();
  const { startQuiz, startNextQuiz } = useStudyNavigation();
  const weakestTopics = findWeakestTopics(snapshot);
  const practiceChip = (
    <View>
      <Chip label={t('progress.practice')} background="primaryMuted" foreground="primary" />
    </View>
  );
  return (
    <>
      <SectionHeader title={t('progress.weakestTopics')} />
      <RowCard>
        {weakestTopics.map(({ topic, correctRatio }) => (
          <ListRow
            key={topic.id}
            leading={<ChapterArt chapterId={topic.chapterId} size={40} />}
            trailing={!isCompact && practiceChip}
            onPress={() =>
              startQuiz({ type: 'topic', chapterId: topic.chapterId, topicId: topic.id })
            }
          >
            <Text variant="bodyStrong">{topic.title[language]}</Text>
            <Text variant="caption" color="textMuted">
              {t('progress.percentCorrect', { percent: convertToPercent(correctRatio) })}
            </Text>
            {isCompact && practiceChip}
          </ListRow>
        ))}
        {weakestTopics.length === 0 && (
          <ListRow hasChevron leading={<IconTile icon="barbell-outline" />} onPress={startNextQuiz}>
            <Text variant="bodyStrong">{t('common.startSet')}</Text>
            <Text variant="caption" color="textMuted">
              {t('progress.weakestTopicsEmpty', { answerCount: MIN_TOPIC_ANSWER_COUNT })}
            </Text>
          </ListRow>
        )}
      </RowCard>
    </>
  );
}
