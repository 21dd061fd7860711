import type { ReactElement } from 'react';

import { ChapterBanner } from '../../components/chapter/ChapterBanner';
import { ChapterFinishedNotice } from '../../components/chapter/ChapterFinishedNotice';
import { TopicRow } from '../../components/chapter/TopicRow';
import { Button } from '../../components/primitives/Button';
import { ButtonRow } from '../../components/primitives/ButtonRow';
import { Screen } from '../../components/primitives/Screen';
import { SectionHeader } from '../../components/primitives/SectionHeader';
import { StatRow } from '../../components/primitives/StatRow';
import { useTranslation } from '../../components/translation';
import { useStudySnapshot } from '../../state/hooks';
import {
  findChapter,
  getChapterLessons,
  getReviewableQuestions,
  getTopicQuestions,
} from '../../utils/content/bank';
import { countMastery } from '../../utils/study/mastery';
import { TopicLessons } from '../lesson/TopicLessons';
import type { ScreenProps } from '../navigation/routes';
import { ResumeSetCard } from '../shared/ResumeSetCard';
import { ScreenHeader } from '../shared/ScreenHeader';
import { useStudyNavigation } from '../shared/useStudyNavigation';

export function ChapterScreen({ navigation, route }: ScreenProps<'Chapter'>): ReactElement | null {
  const { chapterId } = route.params;
  const { t, language } = useTranslation();
  const { startQuiz } = useStudyNavigation();
  const snapshot = useStudySnapshot();
  const { bank } = snapshot;
  const chapter = findChapter(bank, chapterId);
  if (!chapter) return null;

  const counts = countMastery(getReviewableQuestions(bank, chapterId), snapshot);
  const { totalCount, seenCount, dueCount } = counts;
  const isFinished = seenCount === totalCount;

  const footer = (
    <>
      {!isFinished && (
        <Button
          label={t('chapter.startNew')}
          onPress={() => startQuiz({ type: 'new', chapterId })}
        />
      )}
      <ButtonRow>
        <Button
          variant={isFinished ? 'primary' : 'secondary'}
          label={t('chapter.reviewDue')}
          isDisabled={dueCount === 0}
          onPress={() => startQuiz({ type: 'review', chapterId })}
        />
        <Button
          variant={isFinished && dueCount === 0 ? 'primary' : 'secondary'}
          label={t('chapter.allInOrder')}
          onPress={() => startQuiz({ type: 'chapter', chapterId })}
        />
      </ButtonRow>
    </>
  );

  return (
    <Screen header={<ScreenHeader title={t('chapter.number', { chapterId })} />} footer={footer}>
      <ChapterBanner
        chapter={chapter}
        lessonCount={getChapterLessons(bank, chapterId).length}
        counts={counts}
      />
      <ResumeSetCard chapterId={chapterId} />
      <StatRow
        stats={[
          { label: t('stats.seenInChapter'), value: `${seenCount}`, suffix: `/${totalCount}` },
          { label: t('stats.dueToday'), value: `${dueCount}` },
        ]}
      />
      {isFinished && <ChapterFinishedNotice />}
      <SectionHeader title={t('chapter.topics')} />
      {chapter.topics.map((topic) => (
        <TopicLessons key={topic.id} topicId={topic.id}>
          <TopicRow
            title={topic.title[language]}
            counts={countMastery(getTopicQuestions(bank, topic.id), snapshot)}
            onPress={() => navigation.navigate('Topic', { chapterId, topicId: topic.id })}
          />
        </TopicLessons>
      ))}
    </Screen>
  );
}
