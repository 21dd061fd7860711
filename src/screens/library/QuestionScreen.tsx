import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { QuestionSources } from './QuestionSources';
import { QuestionStepper } from './QuestionStepper';
import { QuestionMastery } from '../../components/mastery/QuestionMastery';
import { Card } from '../../components/primitives/Card';
import { Screen } from '../../components/primitives/Screen';
import { StatRow } from '../../components/primitives/StatRow';
import { Text } from '../../components/primitives/Text';
import { OtherChoices } from '../../components/question/OtherChoices';
import { QuestionChoice } from '../../components/question/QuestionChoice';
import { QuestionExplanation } from '../../components/question/QuestionExplanation';
import { QuestionStem } from '../../components/question/QuestionStem';
import { QuestionTag } from '../../components/question/QuestionTag';
import { StemTranslation } from '../../components/question/StemTranslation';
import { spacing } from '../../components/theme/tokens';
import { useTranslation } from '../../components/translation';
import { useDateFormatter } from '../../components/useDateFormatter';
import { useStudySnapshot } from '../../state/hooks';
import { CHOICE_INDEXES } from '../../utils/content/bank';
import { findNextStep } from '../../utils/study/nextStep';
import { SectionLink } from '../lesson/SectionLink';
import type { ScreenProps } from '../navigation/routes';
import { BookmarkButton } from '../shared/BookmarkButton';
import { QuestionMemo } from '../shared/QuestionMemo';
import { QuestionToolbar } from '../shared/QuestionToolbar';
import { ScreenHeader } from '../shared/ScreenHeader';

export function QuestionScreen({
  navigation,
  route,
}: ScreenProps<'Question'>): ReactElement | null {
  const { questionId, listedIds } = route.params;
  const { t } = useTranslation();
  const { formatDueDay } = useDateFormatter();
  const snapshot = useStudySnapshot();
  const { bank, reviewStates, histories, today } = snapshot;
  const question = bank.questionsById.get(questionId);
  const state = reviewStates.get(questionId);
  const isAnswered = histories.has(questionId);
  if (!question) return null;
  const listIndex = listedIds.indexOf(questionId);
  const totalCount = listedIds.length;

  return (
    <Screen
      pageIndex={listIndex}
      header={
        <ScreenHeader
          title={
            totalCount > 1
              ? t('questionList.position', { questionNumber: listIndex + 1, totalCount })
              : t('question.title')
          }
          trailing={<BookmarkButton questionId={questionId} />}
        />
      }
      footer={
        totalCount > 1 && (
          <QuestionStepper
            previousId={listedIds[listIndex - 1]}
            nextId={listedIds[listIndex + 1]}
            onSelect={(selectedId) => navigation.setParams({ questionId: selectedId })}
          />
        )
      }
    >
      <QuestionToolbar>
        <QuestionTag question={question} />
      </QuestionToolbar>
      <View style={styles.stem}>
        <QuestionStem question={question} />
        <StemTranslation question={question} />
      </View>
      <View>
        <QuestionChoice
          role="group"
          status="correct"
          question={question}
          choiceIndex={question.correctIndex}
        />
        <OtherChoices
          key={questionId}
          question={question}
          choiceOrder={CHOICE_INDEXES}
          chosenIndex={null}
        />
        <Card>
          <Text role="heading" variant="heading">
            {t('question.explanation')}
          </Text>
          <QuestionExplanation question={question} />
        </Card>
      </View>
      <SectionLink question={question} />
      <QuestionMemo questionId={questionId} />
      {isAnswered && findNextStep(questionId, snapshot)?.type !== 'review' && (
        <Card>
          <QuestionMastery questionId={questionId} snapshot={snapshot} />
        </Card>
      )}
      {!isAnswered && (
        <Text variant="caption" color="textMuted" isCentered>
          {t('question.unseen')}
        </Text>
      )}
      {state && (
        <StatRow
          stats={[
            { label: t('stats.nextReview'), value: formatDueDay(state.dueDate, today) },
            { label: t('stats.correct'), value: `${state.timesCorrect}` },
            { label: t('stats.missed'), value: `${state.timesWrong}` },
          ]}
        />
      )}
      <QuestionSources question={question} />
    </Screen>
  );
}

const styles = StyleSheet.create({ stem: { gap: spacing.xs } });
