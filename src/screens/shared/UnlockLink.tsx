import type { ReactElement } from 'react';

import { RowCard } from '../../components/primitives/Card';
import { IconRow } from '../../components/primitives/IconRow';
import { useStackNavigation } from '../navigation/routes';

export function UnlockLink({ title }: { title: string }): ReactElement {
  const navigation = useStackNavigation();
  return (
    <RowCard>
      <IconRow
        hasChevron
        icon="lock-closed-outline"
        title={title}
        onPress={() => navigation.navigate('Unlock')}
      />
    </RowCard>
  );
}
