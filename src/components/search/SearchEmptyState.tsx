import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SearchFilter } from '../../utils/contentSearch/searchContent';
import { Button } from '../primitives/Button';
import { ChipButton } from '../primitives/Chip';
import { EmptyState } from '../primitives/EmptyState';
import { spacing } from '../theme/tokens';
import { useTranslation } from '../translation';
import { useAnnouncement } from '../useAnnouncement';

type SearchEmptyStateProps = {
  filter: SearchFilter;
  hasQuery: boolean;
  hasLockedItems: boolean;
  onClearFilter: () => void;
  onSelectSuggestion: (suggestion: string) => void;
};

export function SearchEmptyState({
  filter,
  hasQuery,
  hasLockedItems,
  onClearFilter,
  onSelectSuggestion,
}: SearchEmptyStateProps): ReactElement {
  const { t } = useTranslation();

  function getMessage(): string {
    if (filter !== 'all') {
      if (hasQuery) return t('search.noFilteredResults');
      return hasLockedItems ? t('locked.allHidden') : t(`search.emptyFilter.${filter}`);
    }
    if (hasLockedItems) return t('search.onlyLocked');
    return hasQuery ? t('search.noResults') : t('search.intro');
  }

  const message = getMessage();
  useAnnouncement(hasQuery ? message : undefined);

  if (filter !== 'all') {
    return (
      <EmptyState icon="filter" message={message}>
        <View style={styles.action}>
          <Button variant="plain" label={t('search.clearFilter')} onPress={onClearFilter} />
        </View>
      </EmptyState>
    );
  }
  if (hasLockedItems) return <EmptyState icon="lock-closed" message={message} />;
  return (
    <EmptyState icon="search" message={message}>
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
