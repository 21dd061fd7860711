import type { ReactElement } from 'react';

import { Icon } from '../primitives/Icon';

export function StreakIcon({ streak }: { streak: number }): ReactElement {
  return streak > 0 ? (
    <Icon name="flame" color="danger" size={19} />
  ) : (
    <Icon name="flame-outline" color="textMuted" size={19} />
  );
}
