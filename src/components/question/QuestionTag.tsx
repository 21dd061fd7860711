import type { ReactElement } from 'react';

import type { Question } from '../../utils/content/bank';
import { Chip } from '../primitives/Chip';
import { getChapterColorName } from '../theme/tokens';
import { useTranslation } from '../translation';

export function QuestionTag({ question }: { question: Question }): ReactElement {
  const { t, language } = useTranslation();
  return (
    <Chip
      label={t('question.tag', {
        chapterId: question.chapter,
        topic: question.topic.title[language],
      })}
      background={getChapterColorName(question.chapter)}
    />
  );
}
