import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSearchResults } from './useSearchResults';
import { Button } from '../../components/primitives/Button';
import { CardList } from '../../components/primitives/CardList';
import { ChipButton } from '../../components/primitives/Chip';
import { EmptyState } from '../../components/primitives/EmptyState';
import { Screen } from '../../components/primitives/Screen';
import { Text } from '../../components/primitives/Text';
import { FilterChips } from '../../components/search/FilterChips';
import { SearchInput } from '../../components/search/SearchInput';
import { SearchResultRow } from '../../components/search/SearchResultRow';
import { spacing } from '../../components/theme/tokens';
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
          <View>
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
        <CardList
          key={`${filter} ${words.join(' ')}`}
          items={results}
          getKey={(result) => result.question.id}
          renderRow={(result) => (
            <SearchResultRow result={result} words={words} onPress={openQuestion} />
          )}
          header={
            <Text aria-live="polite" variant="caption" color="textMuted">
              {t('search.resultCount', { count: results.length })}
            </Text>
          }
          footer={unlockLink}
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
  suggestions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
});
