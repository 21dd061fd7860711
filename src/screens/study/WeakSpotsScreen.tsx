import type { ReactElement } from 'react';

import { WeakSpotDetails } from '../../components/mastery/WeakSpotDetails';
import { Button } from '../../components/primitives/Button';
import { CardList } from '../../components/primitives/CardList';
import { Screen } from '../../components/primitives/Screen';
import { Text } from '../../components/primitives/Text';
import { QuestionRow } from '../../components/question/QuestionRow';
import { useTranslation } from '../../components/translation';
import { useFullBank, useStudySnapshot } from '../../state/hooks';
import { useLockedCount } from '../../state/locking';
import { findQuestions } from '../../utils/content/bank';
import { getWeakIds, WEAK_SET_SIZE } from '../../utils/study/studySource';
import { ReviewSheetLink } from '../reviewSheet/ReviewSheetLink';
import { EmptyListScreen } from '../shared/EmptyListScreen';
import { LockedCountLink, type LockedItems } from '../shared/LockedCountLink';
import { ScreenHeader } from '../shared/ScreenHeader';
import { useOpenQuestion } from '../shared/useOpenQuestion';
import { useStudyNavigation } from '../shared/useStudyNavigation';

export function WeakSpotsScreen(): ReactElement {
  const { t } = useTranslation();
  const { startQuiz } = useStudyNavigation();
  const snapshot = useStudySnapshot();
  const weakIds = getWeakIds({ ...snapshot, bank: useFullBank() });
  const questions = findQuestions(snapshot.bank, weakIds);
  const openQuestion = useOpenQuestion(questions);
  const lockedItems: LockedItems = { type: 'weakSpots', count: useLockedCount(weakIds) };
  const header = <ScreenHeader title={t('weakSpots.title')} />;

  if (questions.length === 0) {
    return (
      <EmptyListScreen
        header={header}
        icon="barbell"
        message={t('weakSpots.empty')}
        lockedItems={lockedItems}
      />
    );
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
          <>
            <ReviewSheetLink sheetType="weak" />
            <Text variant="caption" color="textMuted">
              {t('weakSpots.summary', { count: questions.length })}
            </Text>
          </>
        }
        footer={<LockedCountLink {...lockedItems} />}
        renderRow={(question) => (
          <QuestionRow question={question} onPress={openQuestion}>
            <WeakSpotDetails questionId={question.id} snapshot={snapshot} />
          </QuestionRow>
        )}
      />
    </Screen>
  );
}
