import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ExamSummary } from './ExamSummary';
import { RecommendedLessons } from './RecommendedLessons';
import { StartExamButton } from './StartExamButton';
import { ChapterScoreRow } from '../../components/exam/ChapterScoreRow';
import { formatExamTitle } from '../../components/exam/formatExamTitle';
import { ResultItemRow } from '../../components/exam/ResultItemRow';
import { Button } from '../../components/primitives/Button';
import { ButtonRow } from '../../components/primitives/ButtonRow';
import { RowCard } from '../../components/primitives/Card';
import { CardList } from '../../components/primitives/CardList';
import { ChipRadioGroup } from '../../components/primitives/ChipRadioGroup';
import { Screen } from '../../components/primitives/Screen';
import { SectionHeader } from '../../components/primitives/SectionHeader';
import { Confetti } from '../../components/result/Confetti';
import { spacing } from '../../components/theme/tokens';
import { useTranslation } from '../../components/translation';
import { useFullBank, useUnlockedBank } from '../../state/hooks';
import { useLockedCount } from '../../state/locking';
import { findQuestions } from '../../utils/content/bank';
import { listMissedThenFlagged, listResultItems } from '../../utils/exam/examResult';
import { calculateChapterScores, getExamId } from '../../utils/exam/mockExam';
import type { ScreenProps } from '../navigation/routes';
import { AdBanner } from '../shared/AdBanner';
import { LockedCountLink } from '../shared/LockedCountLink';
import { ScreenHeader } from '../shared/ScreenHeader';
import { useOpenQuestion } from '../shared/useOpenQuestion';
import { useStudyNavigation } from '../shared/useStudyNavigation';

export function ExamResultScreen({ navigation, route }: ScreenProps<'ExamResult'>): ReactElement {
  const { result } = route.params;
  const { t } = useTranslation();
  const { startQuiz } = useStudyNavigation();
  const bank = useUnlockedBank();
  const [shouldShowAll, setShouldShowAll] = useState(false);
  const chapterScores = calculateChapterScores(result.items, useFullBank());
  const missedIds = result.items.flatMap((item) => (item.isCorrect ? [] : item.questionId));
  const lockedMissCount = useLockedCount(missedIds);
  const misses = findQuestions(bank, missedIds);
  const allItems = listResultItems(result, bank);
  const missedOrFlaggedItems = listMissedThenFlagged(allItems);
  const hasFilter = missedOrFlaggedItems.length > 0;
  const listedItems = hasFilter && !shouldShowAll ? missedOrFlaggedItems : allItems;
  const openQuestion = useOpenQuestion(listedItems.map(({ question }) => question));

  function retryMisses(): Promise<void> {
    const retryIds = misses.map(({ id }) => id);
    return startQuiz({ type: 'weak' }, retryIds);
  }

  const listHeader = (
    <>
      <ExamSummary result={result} />
      <RecommendedLessons misses={misses} />
      <SectionHeader title={t('exam.byChapter')} />
      <RowCard>
        {chapterScores.map(({ chapter, score }) => (
          <ChapterScoreRow key={chapter.id} chapter={chapter} score={score} />
        ))}
      </RowCard>
      {result.paperId !== null && (
        <StartExamButton
          examId={result.paperId}
          variant="secondary"
          label={t('exam.retakePaper', { paperId: result.paperId })}
        />
      )}
      <LockedCountLink type="misses" count={lockedMissCount} />
      {allItems.length > 0 && <SectionHeader title={t('exam.answers')} />}
      {hasFilter && (
        <View style={styles.filters}>
          <ChipRadioGroup
            label={t('exam.answers')}
            options={[
              {
                value: false,
                label: t('exam.missedOrFlagged', { itemCount: missedOrFlaggedItems.length }),
              },
              { value: true, label: t('exam.allItems', { itemCount: allItems.length }) },
            ]}
            selectedValue={shouldShowAll}
            onSelect={setShouldShowAll}
          />
        </View>
      )}
    </>
  );

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={formatExamTitle(getExamId(result), t)} />}
      footer={
        <ButtonRow>
          {misses.length > 0 && <Button label={t('result.retryMissed')} onPress={retryMisses} />}
          <Button
            variant={misses.length > 0 ? 'secondary' : 'primary'}
            label={t('common.home')}
            onPress={navigation.popToTop}
          />
        </ButtonRow>
      }
      overlay={missedIds.length === 0 && <Confetti />}
    >
      <CardList
        items={listedItems}
        header={listHeader}
        footer={<AdBanner />}
        renderRow={(item) => <ResultItemRow item={item} onPress={openQuestion} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ filters: { marginVertical: -spacing.sm } });
