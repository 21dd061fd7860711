import type { ReactElement } from 'react';

import { Disclosure } from '../../components/primitives/Disclosure';
import { Text } from '../../components/primitives/Text';
import { useTranslation } from '../../components/translation';
import type { Question } from '../../utils/content/bank';
import { ReportProblemButton } from '../shared/ReportProblemButton';
import { SourceLinks } from '../shared/SourceLinks';

/** The pages that `question` was written from, and the button that reports an error in it. */
export function QuestionSources({ question }: { question: Question }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Disclosure key={question.id} title={t('lesson.sources')}>
        <Text variant="caption" color="textMuted">
          {t('questionSources.note')}
        </Text>
        <SourceLinks urls={question.sourceUrls} />
      </Disclosure>
      <ReportProblemButton contentType="question" contentId={question.id} />
    </>
  );
}
