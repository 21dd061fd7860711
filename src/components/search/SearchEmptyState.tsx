import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SearchFilter } from '../../utils/contentSearch/questionSearch';
import { Button } from '../primitives/Button';
import { ChipButton } from '../primitives/Chip';
import { EmptyState } from '../primitives/EmptyState';
import { spacing } from '../theme/tokens';
import { useTranslation } from '../translation';

type SearchEmptyStateProps = {
  filter: SearchFilter;
  hasQuery: boolean;
  hasLockedMatches: boolean;
  onClearFilter: () => void;
  onSelectSuggestion: (suggestion: string) => void;
};

export function SearchEmptyState({
  filter,
  hasQuery,
  hasLockedMatches,
  onClearFilter,
  onSelectSuggestion,
}: SearchEmptyStateProps): ReactElement {
  const { t } = useTranslation();
  if (filter !== 'all') {
    return (
      <EmptyState
        icon="filter"
        message={hasQuery ? t('search.noFilteredResults') : t(`search.emptyFilter.${filter}`)}
      >
        <View style={styles.action}>
          <Button variant="plain" label={t('search.clearFilter')} onPress={onClearFilter} />
        </View>
      </EmptyState>
    );
  }
  if (hasLockedMatches) return <EmptyState icon="lock-closed" message={t('search.onlyLocked')} />;
  return (
    <EmptyState icon="search" message={hasQuery ? t('search.noResults') : t('search.intro')}>
      <View style={styles.suggestions}>
        {t('search.suggestions', { returnObjects: true }).map((suggestion) => (
          <ChipButton
            key={suggestion}
            label={suggestion}
            onPress={() => onSelectSuggestion(suggestion)}
          />
        ))}
      </View>
    </EmptyState>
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
