import type { ReactElement } from 'react';

import { HighlightedText } from './HighlightedText';
import type { Topic } from '../../utils/content/bank';
import type { SearchQuery } from '../../utils/contentSearch/searchQuery';
import { ChapterArt } from '../illustrations/ChapterArt';
import { ListRow } from '../primitives/ListRow';
import { Text } from '../primitives/Text';
import { useTranslation } from '../translation';

type TopicResultRowProps = { topic: Topic; query: SearchQuery; onPress: () => void };

export function TopicResultRow({ topic, query, onPress }: TopicResultRowProps): ReactElement {
  const { t, language } = useTranslation();
  const { chapterId, title } = topic;
  return (
    <ListRow hasChevron leading={<ChapterArt chapterId={chapterId} size={44} />} onPress={onPress}>
      <Text variant="caption" color="textMuted">
        {t('chapter.number', { chapterId })}
      </Text>
      <HighlightedText variant="bodyStrong" text={title[language]} query={query} />
    </ListRow>
  );
}
