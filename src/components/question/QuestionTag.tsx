import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Question } from '../../utils/bank';
import { Chip } from '../primitives/Chip';
import { getChapterColorName } from '../theme/tokens';

export function QuestionTag({ question }: { question: Question }): ReactElement {
  const { t } = useTranslation();
  return (
    <Chip
      label={t('question.tag', { chapterId: question.chapter, topic: question.topicTitle })}
      background={getChapterColorName(question.chapter)}
    />
  );
}
