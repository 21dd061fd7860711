import type { ReactElement, ReactNode } from 'react';

import { LockedCountLink, type LockedItems } from './LockedCountLink';
import { useStudyNavigation } from './useStudyNavigation';
import { Button } from '../../components/primitives/Button';
import { EmptyState } from '../../components/primitives/EmptyState';
import type { IconName } from '../../components/primitives/Icon';
import { Screen } from '../../components/primitives/Screen';
import { useTranslation } from '../../components/translation';

type EmptyListScreenProps = {
  header: ReactNode;
  icon: IconName;
  message: string;
  /** If the lock hides any items, the screen says so instead of `message`. */
  lockedItems?: LockedItems;
};

/** For a list that fills up as the user studies. */
export function EmptyListScreen({
  header,
  icon,
  message,
  lockedItems,
}: EmptyListScreenProps): ReactElement {
  const { t } = useTranslation();
  const { startNextQuiz } = useStudyNavigation();
  return (
    <Screen
      header={header}
      footer={<Button variant="secondary" label={t('common.startSet')} onPress={startNextQuiz} />}
    >
      {lockedItems && <LockedCountLink {...lockedItems} />}
      <EmptyState icon={icon} message={lockedItems?.count ? t('locked.allHidden') : message} />
    </Screen>
  );
}
