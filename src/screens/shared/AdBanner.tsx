import type { ReactElement } from 'react';

import { AdPlacement } from '../../components/platform/AdPlacement';
import { useEntitlementFlags } from '../../state/hooks';
import { useStackNavigation } from '../navigation/routes';

/** For Home and Result only, as the last item of the scrolling content. */
export function AdBanner(): ReactElement | null {
  const navigation = useStackNavigation();
  const { noAds } = useEntitlementFlags();
  return noAds ? null : <AdPlacement onOpenUnlock={() => navigation.navigate('Unlock')} />;
}
