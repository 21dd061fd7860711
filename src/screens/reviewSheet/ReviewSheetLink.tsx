import type { ReactElement } from 'react';

import { RowCard } from '../../components/primitives/Card';
import { IconRow } from '../../components/primitives/IconRow';
import { Text } from '../../components/primitives/Text';
import { useTranslation } from '../../components/translation';
import type { ReviewSheetType } from '../../utils/study/reviewSheet';
import { useStackNavigation } from '../navigation/routes';

export function ReviewSheetLink({ sheetType }: { sheetType: ReviewSheetType }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <RowCard>
      <IconRow
        hasChevron
        icon="reader-outline"
        title={t('reviewSheet.title')}
        onPress={() => navigation.navigate('ReviewSheet', { sheetType })}
      >
        <Text variant="caption" color="textMuted">
          {t('reviewSheet.linkCaption')}
        </Text>
      </IconRow>
    </RowCard>
  );
}
