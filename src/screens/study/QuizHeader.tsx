import type { ReactElement } from 'react';

import { QuestionCounter } from '../../components/question/QuestionCounter';
import { BookmarkButton } from '../shared/BookmarkButton';
import { ScreenHeader } from '../shared/ScreenHeader';

type QuizHeaderProps = { questionId: string; queueIndex: number; queueLength: number };

export function QuizHeader({ questionId, queueIndex, queueLength }: QuizHeaderProps): ReactElement {
  return (
    <ScreenHeader backStyle="close" trailing={<BookmarkButton questionId={questionId} />}>
      <QuestionCounter index={queueIndex} totalCount={queueLength} color="accent" height={12} />
    </ScreenHeader>
  );
}
