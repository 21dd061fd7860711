import type { ReactElement } from 'react';

import { RowCard } from '../../components/primitives/Card';
import { IconTile } from '../../components/primitives/IconTile';
import { ListRow } from '../../components/primitives/ListRow';
import { SectionHeader } from '../../components/primitives/SectionHeader';
import { Text } from '../../components/primitives/Text';
import { WeakTopicRow } from '../../components/progress/WeakTopicRow';
import { useTranslation } from '../../components/translation';
import type { Topic } from '../../utils/content/bank';
import { findWeakestTopics } from '../../utils/progress/weakestTopics';
import type { StudySnapshot } from '../../utils/study/studySource';
import { useLessonNavigation } from '../shared/useLessonNavigation';
import { useStudyNavigation } from '../shared/useStudyNavigation';

export function WeakestTopics({ snapshot }: { snapshot: StudySnapshot }): ReactElement {
  const { t } = useTranslation();
  const { startQuiz, startNextQuiz } = useStudyNavigation();
  const { openLesson } = useLessonNavigation();
  const weakestTopics = findWeakestTopics(snapshot);

  function practiceTopic({ chapterId, id }: Topic): void {
    void startQuiz({ type: 'topic', chapterId, topicId: id });
  }

  return (
    <>
      <SectionHeader title={t('progress.weakestTopics')} />
      <RowCard>
        {weakestTopics.map((weakTopic) => (
          <WeakTopicRow
            key={weakTopic.topic.id}
            weakTopic={weakTopic}
            onRead={openLesson}
            onPractice={() => practiceTopic(weakTopic.topic)}
          />
        ))}
        {weakestTopics.length === 0 && (
          <ListRow hasChevron leading={<IconTile icon="barbell-outline" />} onPress={startNextQuiz}>
            <Text variant="bodyStrong">{t('common.startSet')}</Text>
            <Text variant="caption" color="textMuted">
              {t('progress.weakestTopicsEmpty')}
            </Text>
          </ListRow>
        )}
      </RowCard>
    </>
  );
}
