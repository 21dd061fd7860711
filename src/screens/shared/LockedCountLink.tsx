import type { ReactElement } from 'react';

import { UnlockLink } from './UnlockLink';
import { useTranslation } from '../../components/translation';

export type LockedItems = { type: 'bookmarks' | 'memos' | 'misses' | 'weakSpots'; count: number };

/** Says how many of a list's items are hidden by the lock. `count` comes from useLockedCount. */
export function LockedCountLink({ type, count }: LockedItems): ReactElement | null {
  const { t } = useTranslation();
  return count > 0 ? <UnlockLink title={t(`locked.${type}`, { count })} /> : null;
}
