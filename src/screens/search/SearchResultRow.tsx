import type { ReactElement } from 'react';

import { LanguageScope, useContentLanguage } from '../../components/contentLanguage';
import { useOpenTerm } from '../../components/glossary/openTermContext';
import { LessonResultRow } from '../../components/search/LessonResultRow';
import { QuestionResultRow } from '../../components/search/QuestionResultRow';
import { TermResultRow } from '../../components/search/TermResultRow';
import { TopicResultRow } from '../../components/search/TopicResultRow';
import type { SearchEntry } from '../../utils/contentSearch/searchEntry';
import type { SearchQuery } from '../../utils/contentSearch/searchQuery';
import { useStackNavigation } from '../navigation/routes';
import { useLessonNavigation } from '../shared/useLessonNavigation';
import { useOpenQuestion } from '../shared/useOpenQuestion';

type SearchResultRowProps = { entry: SearchEntry; groupEntries: SearchEntry[]; query: SearchQuery };

export function SearchResultRow(props: SearchResultRowProps): ReactElement {
  const { explanationLanguage } = useContentLanguage();
  // A question's row applies the content language itself.
  if ('question' in props.entry) return <EntryRow {...props} />;
  return (
    <LanguageScope language={explanationLanguage}>
      <EntryRow {...props} />
    </LanguageScope>
  );
}

function EntryRow({ entry, groupEntries, query }: SearchResultRowProps): ReactElement {
  const navigation = useStackNavigation();
  const openTerm = useOpenTerm();
  const { openLesson } = useLessonNavigation();
  const openQuestion = useOpenQuestion(
    groupEntries.flatMap((groupEntry) => ('question' in groupEntry ? groupEntry.question : [])),
  );

  switch (entry.type) {
    case 'term':
      return <TermResultRow entry={entry} query={query} onPress={() => openTerm(entry.term.id)} />;
    case 'lesson':
      return (
        <LessonResultRow
          entry={entry}
          query={query}
          onPress={() => openLesson(entry.lesson.id, entry.section?.id)}
        />
      );
    case 'topic': {
      const { chapterId, id: topicId } = entry.topic;
      return (
        <TopicResultRow
          topic={entry.topic}
          query={query}
          onPress={() => navigation.navigate('Topic', { chapterId, topicId })}
        />
      );
    }
    case 'question':
    case 'memo':
      return <QuestionResultRow entry={entry} query={query} onPress={openQuestion} />;
  }
}
