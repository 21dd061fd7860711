import type { ReactElement } from 'react';

import { MasteryLegend } from '../../components/mastery/MasteryLegend';
import { Card } from '../../components/primitives/Card';
import { SectionHeader } from '../../components/primitives/SectionHeader';
import { Text } from '../../components/primitives/Text';
import { ChapterMasteryRow } from '../../components/progress/ChapterMasteryRow';
import { PracticeEstimateNote } from '../../components/progress/PracticeEstimateNote';
import { useTranslation } from '../../components/translation';
import { useFullBank } from '../../state/hooks';
import { findChapter, getReviewableQuestions } from '../../utils/content/bank';
import { calculatePracticeEstimate } from '../../utils/progress/practiceEstimate';
import { countMastery } from '../../utils/study/mastery';
import { getWeakIds, type StudySnapshot } from '../../utils/study/studySource';
import { useStackNavigation } from '../navigation/routes';

export function ChapterMastery({ snapshot }: { snapshot: StudySnapshot }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const fullBank = useFullBank();
  const { bank } = snapshot;
  const counts = countMastery(bank.questions, snapshot);
  const paperWeakCount = getWeakIds(snapshot).length - counts.weakCount;
  return (
    <>
      <SectionHeader title={t('progress.mastery')} />
      <Card>
        <MasteryLegend counts={counts} />
        {fullBank.chapters.map((chapter) => {
          const isLocked = !findChapter(bank, chapter.id);
          return (
            <ChapterMasteryRow
              key={chapter.id}
              chapter={chapter}
              counts={countMastery(getReviewableQuestions(bank, chapter.id), snapshot)}
              isLocked={isLocked}
              onPress={() =>
                navigation.navigate(isLocked ? 'Unlock' : 'Chapter', { chapterId: chapter.id })
              }
            />
          );
        })}
        {paperWeakCount > 0 && (
          <Text variant="caption" color="textMuted">
            {t('progress.paperWeakSpots', { count: paperWeakCount })}
          </Text>
        )}
        <PracticeEstimateNote
          estimate={calculatePracticeEstimate(snapshot, fullBank)}
          chapterCount={fullBank.chapters.length}
        />
      </Card>
    </>
  );
}
