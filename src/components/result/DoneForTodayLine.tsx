import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { spacing } from '../theme/tokens';
import { useTranslation } from '../translation';

export function DoneForTodayLine(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.line}>
      <Icon name="checkmark-circle" color="success" size={20} />
      <Text variant="bodyStrong" color="success" style={styles.text}>
        {t('home.doneForToday')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
});
