import type { ReactElement } from 'react';

import { REVIEW_SHEET_TYPES, type ReviewSheetType } from '../../utils/study/reviewSheet';
import { ChipRadioGroup } from '../primitives/ChipRadioGroup';
import { useTranslation } from '../translation';

type SheetTypeChipsProps = {
  selectedType: ReviewSheetType;
  onSelect: (sheetType: ReviewSheetType) => void;
};

export function SheetTypeChips({ selectedType, onSelect }: SheetTypeChipsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ChipRadioGroup
      label={t('reviewSheet.typeLabel')}
      options={REVIEW_SHEET_TYPES.map((value) => ({
        value,
        label: t(`reviewSheet.${value}.title`),
      }))}
      selectedValue={selectedType}
      onSelect={onSelect}
    />
  );
}
