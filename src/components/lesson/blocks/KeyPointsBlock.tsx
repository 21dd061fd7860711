import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BlockProps } from './blockProps';
import { MarkedText } from '../../markedText/MarkedText';
import { Card } from '../../primitives/Card';
import { Icon } from '../../primitives/Icon';
import { spacing } from '../../theme/tokens';

export function KeyPointsBlock({ block, language }: BlockProps<'keyPoints'>): ReactElement {
  return (
    <Card>
      <View role="list" style={styles.list}>
        {block.points.map((point, pointIndex) => (
          <View key={pointIndex} role="listitem" style={styles.point}>
            <View style={styles.icon}>
              <Icon name="checkmark-circle" color="success" size={20} />
            </View>
            <MarkedText markup={point[language]} />
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  point: { flexDirection: 'row', gap: 10 },
  icon: { paddingTop: 2 },
});
