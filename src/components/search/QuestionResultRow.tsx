import type { ReactElement } from 'react';

import { HighlightedText } from './HighlightedText';
import { MatchDetail } from './MatchDetail';
import { findKeyPhraseRanges } from '../../utils/content/markup';
import { getEntryTitle, type QuestionEntry } from '../../utils/contentSearch/searchEntry';
import type { SearchQuery } from '../../utils/contentSearch/searchQuery';
import { useContentLanguage } from '../contentLanguage';
import { QuestionRow } from '../question/QuestionRow';

type QuestionResultRowProps = {
  entry: QuestionEntry;
  query: SearchQuery;
  onPress: (questionId: string) => void;
};

export function QuestionResultRow({ entry, query, onPress }: QuestionResultRowProps): ReactElement {
  const { contentLanguage, questionLanguage } = useContentLanguage();
  return (
    <QuestionRow
      question={entry.question}
      stem={
        <HighlightedText
          variant="bodyMedium"
          text={getEntryTitle(entry, contentLanguage)}
          query={query}
          negationRanges={findKeyPhraseRanges(entry.question[questionLanguage].stem)}
        />
      }
      onPress={onPress}
    >
      <MatchDetail entry={entry} query={query} />
    </QuestionRow>
  );
}
