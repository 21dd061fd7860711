import type { ReactElement } from 'react';

import { HighlightedText } from './HighlightedText';
import { MatchDetail } from './MatchDetail';
import { getEntryTitle, type QuestionEntry } from '../../utils/contentSearch/searchEntry';
import type { SearchQuery } from '../../utils/contentSearch/searchQuery';
import { QuestionRow } from '../question/QuestionRow';
import { useTranslation } from '../translation';

type QuestionResultRowProps = {
  entry: QuestionEntry;
  query: SearchQuery;
  onPress: (questionId: string) => void;
};

export function QuestionResultRow({ entry, query, onPress }: QuestionResultRowProps): ReactElement {
  const { language } = useTranslation();
  return (
    <QuestionRow
      question={entry.question}
      stem={
        <HighlightedText variant="bodyMedium" text={getEntryTitle(entry, language)} query={query} />
      }
      onPress={onPress}
    >
      <MatchDetail entry={entry} query={query} />
    </QuestionRow>
  );
}
