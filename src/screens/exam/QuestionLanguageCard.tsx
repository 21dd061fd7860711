import type { ReactElement } from 'react';

import { RowCard } from '../../components/primitives/Card';
import { ListRow } from '../../components/primitives/ListRow';
import { Text } from '../../components/primitives/Text';
import { useTranslation } from '../../components/translation';
import { ContentLanguageSwitch } from '../shared/ContentLanguageSwitch';

export function QuestionLanguageCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <RowCard>
      <ListRow trailing={<ContentLanguageSwitch contentType="question" />}>
        <Text variant="bodyStrong">{t('contentLanguage.title')}</Text>
        <Text variant="caption" color="textMuted">
          {t('contentLanguage.examNote')}
        </Text>
      </ListRow>
    </RowCard>
  );
}
