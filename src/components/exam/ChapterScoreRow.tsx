import type { ReactElement } from 'react';

import type { Chapter } from '../../utils/content/bank';
import type { ExamScore } from '../../utils/exam/mockExam';
import { ChapterArt } from '../illustrations/ChapterArt';
import { LabeledProgressBar } from '../primitives/LabeledProgressBar';
import { ListRow } from '../primitives/ListRow';
import { Text } from '../primitives/Text';
import { useTranslation } from '../translation';

type ChapterScoreRowProps = { chapter: Chapter; score: ExamScore };

export function ChapterScoreRow({ chapter, score }: ChapterScoreRowProps): ReactElement {
  const { language } = useTranslation();
  return (
    <ListRow accessible leading={<ChapterArt chapterId={chapter.id} size={40} />}>
      <Text variant="bodyStrong">{chapter.title[language]}</Text>
      <LabeledProgressBar
        ratio={score.percent / 100}
        color={score.isPassed ? 'success' : 'accent'}
        label={`${score.correctCount}/${score.totalCount}`}
      />
    </ListRow>
  );
}
