import type { ReactElement } from 'react';

import { Button } from '../../components/primitives/Button';
import { CardList } from '../../components/primitives/CardList';
import { Chip } from '../../components/primitives/Chip';
import { Screen } from '../../components/primitives/Screen';
import { Text } from '../../components/primitives/Text';
import { QuestionRow } from '../../components/question/QuestionRow';
import { useTranslation } from '../../components/translation';
import { useDateFormatter } from '../../components/useDateFormatter';
import { useStudySnapshot } from '../../state/hooks';
import { getTopicQuestions } from '../../utils/content/bank';
import type { LocalDay } from '../../utils/localDay';
import { countQuestions, isDue, type ReviewState } from '../../utils/study/reviewState';
import type { ScreenProps } from '../navigation/routes';
import { ScreenHeader } from '../shared/ScreenHeader';
import { useStudyNavigation } from '../shared/useStudyNavigation';

export function TopicScreen({ route }: ScreenProps<'Topic'>): ReactElement {
  const { chapterId, topicId } = route.params;
  const { t, language } = useTranslation();
  const { startQuiz, openQuestion } = useStudyNavigation();
  const { bank, reviewStates, today } = useStudySnapshot();
  const questions = getTopicQuestions(bank, topicId);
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
          <Text variant="caption" color="textMuted">
            {t('topic.summary', countQuestions(questions, reviewStates, today))}
          </Text>
        }
        renderRow={(question) => (
          <QuestionRow
            question={question}
            tag={<ReviewStatusChip state={reviewStates.get(question.id)} today={today} />}
            onPress={openQuestion}
          />
        )}
      />
    </Screen>
  );
}

function ReviewStatusChip({
  state,
  today,
}: {
  state?: ReviewState;
  today: LocalDay;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDueDay } = useDateFormatter();
  if (!state) return <Chip label={t('topic.unseen')} />;
  if (isDue(state, today)) {
    return <Chip label={t('topic.due')} background="accentMuted" foreground="accentText" />;
  }
  const label = t('question.nextReview', { day: formatDueDay(state.dueDate, today) });
  return <Chip label={label} background="primaryMuted" foreground="primary" />;
}
