import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSearchResults } from './useSearchResults';
import { Button } from '../../components/primitives/Button';
import { ChipButton } from '../../components/primitives/Chip';
import { EmptyState } from '../../components/primitives/EmptyState';
import { Screen } from '../../components/primitives/Screen';
import { FilterChips } from '../../components/search/FilterChips';
import { SearchInput } from '../../components/search/SearchInput';
import { SearchResultList } from '../../components/search/SearchResultList';
import { spacing } from '../../components/theme/tokens';
import { useTranslation } from '../../components/translation';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { SearchFilter } from '../../utils/questionSearch';
import { ScreenHeader } from '../shared/ScreenHeader';
import { UnlockLink } from '../shared/UnlockLink';
import { useStudyNavigation } from '../shared/useStudyNavigation';

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const { openQuestion } = useStudyNavigation();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<SearchFilter>('all');
  // The field is uncontrolled, so a new key is what gives it new text.
  const [fieldKey, setFieldKey] = useState(0);
  const { words, results, lockedMatchCount } = useSearchResults(query, filter);
  useAnnouncement(
    words.length > 0 ? t('search.resultCount', { count: results.length }) : undefined,
  );

  function replaceQuery(nextQuery: string): void {
    setQuery(nextQuery);
    setFieldKey(fieldKey + 1);
  }

  function renderEmptyState(): ReactElement {
    if (filter !== 'all') {
      return (
        <EmptyState
          icon="filter"
          message={
            words.length > 0 ? t('search.noFilteredResults') : t(`search.emptyFilter.${filter}`)
          }
        >
          <View style={styles.action}>
            <Button
              variant="plain"
              label={t('search.clearFilter')}
              onPress={() => setFilter('all')}
            />
          </View>
        </EmptyState>
      );
    }
    if (lockedMatchCount > 0)
      return <EmptyState icon="lock-closed" message={t('search.onlyLocked')} />;
    return (
      <EmptyState
        icon="search"
        message={words.length > 0 ? t('search.noResults') : t('search.intro')}
      >
        <View style={styles.suggestions}>
          {t('search.suggestions', { returnObjects: true }).map((suggestion) => (
            <ChipButton
              key={suggestion}
              label={suggestion}
              onPress={() => replaceQuery(suggestion)}
            />
          ))}
        </View>
      </EmptyState>
    );
  }

  const header = (
    <>
      <ScreenHeader trailing={null}>
        <SearchInput
          key={fieldKey}
          text={query}
          onChangeText={setQuery}
          onClear={() => replaceQuery('')}
        />
      </ScreenHeader>
      <FilterChips selectedFilter={filter} onSelect={setFilter} />
    </>
  );
  const unlockLink = lockedMatchCount > 0 && (
    <UnlockLink title={t('search.lockedMatches', { count: lockedMatchCount })} />
  );

  return (
    <Screen header={header} isScrollable={results.length === 0}>
      {results.length > 0 ? (
        <SearchResultList
          results={results}
          searchKey={`${filter} ${query}`}
          footer={unlockLink}
          onPress={openQuestion}
        />
      ) : (
        <>
          {unlockLink}
          {renderEmptyState()}
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  action: { alignSelf: 'stretch' },
  suggestions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
});
