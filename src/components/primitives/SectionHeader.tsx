import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SplitLine } from './SplitLine';
import { Text } from './Text';
import { spacing } from '../theme/tokens';

export function SectionHeader({ title, detail }: { title: string; detail?: string }): ReactElement {
  return (
    <View style={styles.header}>
      <SplitLine>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        )}
      </SplitLine>
    </View>
  );
}

const styles = StyleSheet.create({ header: { marginTop: spacing.sm } });
