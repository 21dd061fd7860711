import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SEARCH_FILTERS, type SearchFilter } from '../../utils/contentSearch/searchContent';
import { ChipButton } from '../primitives/Chip';
import { spacing } from '../theme/tokens';
import { useTranslation } from '../translation';

type FilterChipsProps = { selectedFilter: SearchFilter; onSelect: (filter: SearchFilter) => void };

export function FilterChips({ selectedFilter, onSelect }: FilterChipsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('search.filterLabel')} style={styles.chips}>
      {SEARCH_FILTERS.map((filter) => (
        <ChipButton
          key={filter}
          label={t(`search.filters.${filter}`)}
          isSelected={filter === selectedFilter}
          onPress={() => onSelect(filter)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, paddingLeft: spacing.lg },
});
