import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { BlockProps } from './blockProps';
import { MarkedText } from '../../markedText/MarkedText';
import { Card } from '../../primitives/Card';
import { Icon } from '../../primitives/Icon';
import { Text } from '../../primitives/Text';
import { createStylesHook } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import { useTranslation } from '../../translation';

export function ComparisonBlock({ block, language }: BlockProps<'comparison'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card>
      <View style={styles.header}>
        <Icon name="git-compare-outline" color="accentText" size={18} />
        <Text variant="bodyStrong" color="accentText" style={styles.title}>
          {t('lesson.comparison')}
        </Text>
      </View>
      {block.items.map(({ name, text }, itemIndex) => (
        <View key={itemIndex} style={itemIndex > 0 && styles.dividedItem}>
          <MarkedText markup={name[language]} variant="bodyStrong" color="primary" />
          <MarkedText markup={text[language]} />
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flexShrink: 1 },
  dividedItem: { paddingTop: spacing.sm, borderTopWidth: 1, borderTopColor: colors.border },
}));
