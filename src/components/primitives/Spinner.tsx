import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '../theme/theme';
import { useTranslation } from '../translation';

export function Spinner(): ReactElement {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      accessibilityLabel={t('common.loading')}
      color={useTheme().colors.textMuted}
    />
  );
}
