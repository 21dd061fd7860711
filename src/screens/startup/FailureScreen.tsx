import type { ReactElement } from 'react';

import { Button } from '../../components/primitives/Button';
import { EmptyState } from '../../components/primitives/EmptyState';
import { Screen } from '../../components/primitives/Screen';
import { useTranslation } from '../../components/translation';
import type { StartupFailureCause } from '../../state/useStartup';

type FailureScreenProps = { cause: StartupFailureCause | 'renderFailed'; onRetry: () => void };

export function FailureScreen({ cause, onRetry }: FailureScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen footer={<Button label={t('common.tryAgain')} onPress={onRetry} />}>
      <EmptyState
        icon={cause === 'newerDatabase' ? 'arrow-up-circle' : 'alert-circle'}
        title={t(`errors.${cause}.title`)}
        message={t(`errors.${cause}.message`)}
      />
    </Screen>
  );
}
