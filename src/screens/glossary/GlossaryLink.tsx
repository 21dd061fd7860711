import type { ReactElement } from 'react';

import { RowCard } from '../../components/primitives/Card';
import { IconTile } from '../../components/primitives/IconTile';
import { ListRow } from '../../components/primitives/ListRow';
import { Text } from '../../components/primitives/Text';
import { useTranslation } from '../../components/translation';
import { useUnlockedBank } from '../../state/hooks';
import { useStackNavigation } from '../navigation/routes';

export function GlossaryLink(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <RowCard>
      <ListRow
        hasChevron
        leading={<IconTile icon="book-outline" />}
        onPress={() => navigation.navigate('Glossary')}
      >
        <Text variant="bodyStrong">{t('glossary.title')}</Text>
        <Text variant="caption" color="textMuted">
          {t('glossary.summary', { count: useUnlockedBank().terms.length })}
        </Text>
      </ListRow>
    </RowCard>
  );
}
