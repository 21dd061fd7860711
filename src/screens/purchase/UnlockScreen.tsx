import { useState, type ReactElement } from 'react';

import { UnlockOffer } from './UnlockOffer';
import { UnsavedPurchase } from './UnsavedPurchase';
import { Button } from '../../components/primitives/Button';
import { EmptyState } from '../../components/primitives/EmptyState';
import { Screen } from '../../components/primitives/Screen';
import { useTranslation } from '../../components/translation';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useEntitlementFlags } from '../../state/hooks';
import { useScreenStore, useStores } from '../../state/storesContext';
import type { ScreenProps } from '../navigation/routes';
import { ScreenHeader } from '../shared/ScreenHeader';

export function UnlockScreen({ navigation, route }: ScreenProps<'Unlock'>): ReactElement {
  const { t } = useTranslation();
  const flags = useEntitlementFlags();
  const [initialFlags] = useState(flags);
  const hasJustUnlocked =
    (flags.unlockAll && !initialFlags.unlockAll) || (flags.noAds && !initialFlags.noAds);
  useAnnouncement(hasJustUnlocked ? t('purchases.completed') : undefined);
  const hasUnsavedPurchase = useScreenStore(
    useStores().entitlements,
    (state) => state.unsavedPurchases.length > 0,
  );

  if (hasUnsavedPurchase) return <UnsavedPurchase />;
  if (!hasJustUnlocked && !flags.noAds) return <UnlockOffer chapterId={route.params?.chapterId} />;

  function leaveUnlock(): void {
    if (route.params) {
      navigation.replace('Chapter', route.params);
    } else {
      navigation.goBack();
    }
  }

  return (
    <Screen
      header={<ScreenHeader backStyle="close" />}
      footer={
        <Button
          label={route.params ? t('unlock.openChapter', route.params) : t('common.done')}
          onPress={leaveUnlock}
        />
      }
    >
      <EmptyState
        icon="lock-open"
        title={hasJustUnlocked ? t('unlock.successTitle') : t('unlock.ownsBundleTitle')}
        message={flags.noAds ? t('unlock.ownsBundle') : t('unlock.ownsAllQuestions')}
      />
    </Screen>
  );
}
