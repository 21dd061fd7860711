import type { ReactElement } from 'react';

import { Button } from '../../components/primitives/Button';
import { CardList } from '../../components/primitives/CardList';
import { Screen } from '../../components/primitives/Screen';
import { Text } from '../../components/primitives/Text';
import { QuestionRow } from '../../components/question/QuestionRow';
import { useTranslation } from '../../components/translation';
import { useStudySnapshot } from '../../state/hooks';
import { findQuestions } from '../../utils/content/bank';
import { getWeakIds, WEAK_SET_SIZE } from '../../utils/study/studySource';
import { EmptyListScreen } from '../shared/EmptyListScreen';
import { ScreenHeader } from '../shared/ScreenHeader';
import { useStudyNavigation } from '../shared/useStudyNavigation';

export function WeakSpotsScreen(): ReactElement {
  const { t } = useTranslation();
  const { startQuiz, openQuestion } = useStudyNavigation();
  const snapshot = useStudySnapshot();
  const questions = findQuestions(snapshot.bank, getWeakIds(snapshot));
  const header = <ScreenHeader title={t('weakSpots.title')} />;

  if (questions.length === 0) {
    return <EmptyListScreen header={header} icon="barbell" message={t('weakSpots.empty')} />;
  }
  return (
    <Screen
      isScrollable={false}
      header={header}
      footer={
        <Button
          label={t('weakSpots.practice', { count: Math.min(WEAK_SET_SIZE, questions.length) })}
          onPress={() => startQuiz({ type: 'weak' })}
        />
      }
    >
      <CardList
        items={questions}
        header={
          <Text variant="caption" color="textMuted">
            {t('weakSpots.summary', { count: questions.length })}
          </Text>
        }
        renderRow={(question) => (
          <QuestionRow question={question} onPress={openQuestion}>
            <Text variant="caption" color="danger">
              {t('weakSpots.missCount', {
                count: snapshot.reviewStates.get(question.id)?.timesWrong ?? 0,
              })}
            </Text>
            {snapshot.reviewStates.get(question.id)?.repetitions === 1 && (
              <Text variant="caption" color="success">
                {t('weakSpots.almostCleared')}
              </Text>
            )}
          </QuestionRow>
        )}
      />
    </Screen>
  );
}
