import type { ReactElement } from 'react';

import { RowCard } from '../../components/primitives/Card';
import { IconRow } from '../../components/primitives/IconRow';
import { Text } from '../../components/primitives/Text';
import { useTranslation } from '../../components/translation';
import { useFullBank } from '../../state/hooks';
import { useStackNavigation } from '../navigation/routes';

/** Tells a free user the pace that every chapter would need. */
export function FullPaceLink({ dailyCount }: { dailyCount: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const chapterCount = useFullBank().chapters.length;
  return (
    <RowCard>
      <IconRow
        hasChevron
        icon="lock-closed-outline"
        title={t('plan.freeScope')}
        onPress={() => navigation.navigate('Unlock')}
      >
        <Text variant="caption" color="textMuted">
          {t('plan.fullPace', { count: dailyCount, chapterCount })}
        </Text>
      </IconRow>
    </RowCard>
  );
}
