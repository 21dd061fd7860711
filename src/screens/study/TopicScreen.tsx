import type { ReactElement } from 'react';

import { MasteryCard } from '../../components/mastery/MasteryCard';
import { QuestionMastery } from '../../components/mastery/QuestionMastery';
import { Button } from '../../components/primitives/Button';
import { CardList } from '../../components/primitives/CardList';
import { Screen } from '../../components/primitives/Screen';
import { SectionHeader } from '../../components/primitives/SectionHeader';
import { QuestionRow } from '../../components/question/QuestionRow';
import { useTranslation } from '../../components/translation';
import { useStudySnapshot } from '../../state/hooks';
import { getTopicQuestions } from '../../utils/content/bank';
import { countMastery } from '../../utils/study/mastery';
import { TopicLessons } from '../lesson/TopicLessons';
import type { ScreenProps } from '../navigation/routes';
import { ScreenHeader } from '../shared/ScreenHeader';
import { useOpenQuestion } from '../shared/useOpenQuestion';
import { useStudyNavigation } from '../shared/useStudyNavigation';

export function TopicScreen({ route }: ScreenProps<'Topic'>): ReactElement {
  const { chapterId, topicId } = route.params;
  const { t, language } = useTranslation();
  const { startQuiz } = useStudyNavigation();
  const snapshot = useStudySnapshot();
  const questions = getTopicQuestions(snapshot.bank, topicId);
  const openQuestion = useOpenQuestion(questions);
  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={questions[0]?.topic.title[language]} />}
      footer={
        <Button
          label={t('topic.practice')}
          onPress={() => startQuiz({ type: 'topic', chapterId, topicId })}
        />
      }
    >
      <CardList
        items={questions}
        header={
          <>
            <MasteryCard counts={countMastery(questions, snapshot)} />
            <SectionHeader title={t('lesson.listTitle')} />
            <TopicLessons topicId={topicId} />
            <SectionHeader title={t('lesson.questions')} />
          </>
        }
        renderRow={(question) => (
          <QuestionRow
            question={question}
            tag={<QuestionMastery questionId={question.id} snapshot={snapshot} />}
            onPress={openQuestion}
          />
        )}
      />
    </Screen>
  );
}
