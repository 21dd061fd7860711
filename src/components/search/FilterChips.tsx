import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SEARCH_FILTERS, type SearchFilter } from '../../utils/contentSearch/searchContent';
import { ChipRadioGroup } from '../primitives/ChipRadioGroup';
import { spacing } from '../theme/tokens';
import { useTranslation } from '../translation';

type FilterChipsProps = { selectedFilter: SearchFilter; onSelect: (filter: SearchFilter) => void };

export function FilterChips({ selectedFilter, onSelect }: FilterChipsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <ChipRadioGroup
        label={t('search.filterLabel')}
        options={SEARCH_FILTERS.map((value) => ({ value, label: t(`search.filters.${value}`) }))}
        selectedValue={selectedFilter}
        onSelect={onSelect}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingLeft: spacing.lg } });
