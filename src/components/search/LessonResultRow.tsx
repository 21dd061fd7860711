import type { ReactElement } from 'react';

import { HighlightedText } from './HighlightedText';
import { MatchDetail } from './MatchDetail';
import type { LessonEntry } from '../../utils/contentSearch/searchEntry';
import type { SearchQuery } from '../../utils/contentSearch/searchQuery';
import { LessonArt } from '../lesson/LessonArt';
import { ListRow } from '../primitives/ListRow';
import { useTranslation } from '../translation';

type LessonResultRowProps = { entry: LessonEntry; query: SearchQuery; onPress: () => void };

export function LessonResultRow({ entry, query, onPress }: LessonResultRowProps): ReactElement {
  const { language } = useTranslation();
  const { lesson, section } = entry;
  return (
    <ListRow hasChevron leading={<LessonArt lesson={lesson} size={44} />} onPress={onPress}>
      {section && <HighlightedText variant="caption" text={lesson.title[language]} query={query} />}
      <HighlightedText
        variant="bodyStrong"
        text={(section ?? lesson).title[language]}
        query={query}
      />
      <MatchDetail entry={entry} query={query} />
    </ListRow>
  );
}
