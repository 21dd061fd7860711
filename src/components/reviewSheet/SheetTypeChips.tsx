import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { REVIEW_SHEET_TYPES, type ReviewSheetType } from '../../utils/study/reviewSheet';
import { ChipButton } from '../primitives/Chip';
import { useTranslation } from '../translation';

type SheetTypeChipsProps = {
  selectedType: ReviewSheetType;
  onSelect: (sheetType: ReviewSheetType) => void;
};

export function SheetTypeChips({ selectedType, onSelect }: SheetTypeChipsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('reviewSheet.typeLabel')} style={styles.chips}>
      {REVIEW_SHEET_TYPES.map((sheetType) => (
        <ChipButton
          key={sheetType}
          label={t(`reviewSheet.${sheetType}.title`)}
          isSelected={sheetType === selectedType}
          onPress={() => onSelect(sheetType)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
