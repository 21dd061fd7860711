import { useState, type ReactElement } from 'react';

import { UnlockOffer } from './UnlockOffer';
import { Button } from '../../components/primitives/Button';
import { EmptyState } from '../../components/primitives/EmptyState';
import { Screen } from '../../components/primitives/Screen';
import { useTranslation } from '../../components/translation';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useEntitlementFlags } from '../../state/hooks';
import type { ScreenProps } from '../navigation/routes';
import { ScreenHeader } from '../shared/ScreenHeader';

export function UnlockScreen({ navigation, route }: ScreenProps<'Unlock'>): ReactElement {
  const { t } = useTranslation();
  const flags = useEntitlementFlags();
  const [initialFlags] = useState(flags);
  const hasJustUnlocked =
    (flags.unlockAll && !initialFlags.unlockAll) || (flags.noAds && !initialFlags.noAds);
  useAnnouncement(hasJustUnlocked ? t('purchases.completed') : undefined);
  const header = <ScreenHeader backStyle="close" />;

  if (!hasJustUnlocked && !flags.noAds) {
    return <UnlockOffer header={header} ownsAllQuestions={flags.unlockAll} />;
  }

  function leaveUnlock(): void {
    if (route.params) {
      navigation.replace('Chapter', route.params);
    } else {
      navigation.goBack();
    }
  }

  return (
    <Screen
      header={header}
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
