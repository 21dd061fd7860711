import type { ReactElement } from 'react';

import type { Chapter } from '../../utils/bank';
import type { ExamScore } from '../../utils/mockExam';
import { ChapterArt } from '../illustrations/ChapterArt';
import { LabeledProgressBar } from '../primitives/LabeledProgressBar';
import { ListRow } from '../primitives/ListRow';
import { Text } from '../primitives/Text';

type ChapterScoreRowProps = { chapter: Chapter; score: ExamScore };

export function ChapterScoreRow({ chapter, score }: ChapterScoreRowProps): ReactElement {
  return (
    <ListRow accessible leading={<ChapterArt chapterId={chapter.id} size={40} />}>
      <Text variant="bodyStrong">{chapter.title}</Text>
      <LabeledProgressBar
        ratio={score.percent / 100}
        color={score.isPassed ? 'success' : 'accent'}
        label={`${score.correctCount}/${score.totalCount}`}
      />
    </ListRow>
  );
}
