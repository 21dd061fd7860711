import type { ReactElement } from 'react';

import { MasteryCard } from '../../components/mastery/MasteryCard';
import { QuestionMastery } from '../../components/mastery/QuestionMastery';
import { Button } from '../../components/primitives/Button';
import { CardList } from '../../components/primitives/CardList';
import { Screen } from '../../components/primitives/Screen';
import { QuestionRow } from '../../components/question/QuestionRow';
import { useTranslation } from '../../components/translation';
import { useStudySnapshot } from '../../state/hooks';
import { getTopicQuestions } from '../../utils/content/bank';
import { countMastery } from '../../utils/study/mastery';
import type { ScreenProps } from '../navigation/routes';
import { ScreenHeader } from '../shared/ScreenHeader';
import { useStudyNavigation } from '../shared/useStudyNavigation';

export function TopicScreen({ route }: ScreenProps<'Topic'>): ReactElement {
  const { chapterId, topicId } = route.params;
  const { t, language } = useTranslation();
  const { startQuiz, openQuestion } = useStudyNavigation();
  const snapshot = useStudySnapshot();
  const questions = getTopicQuestions(snapshot.bank, topicId);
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
        header={<MasteryCard counts={countMastery(questions, snapshot)} />}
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
