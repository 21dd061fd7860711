import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowCard } from './Card';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Text } from './Text';
import { spacing } from '../theme/tokens';

export function Disclosure({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <RowCard>
      <ListRow
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        trailing={
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textMuted" size={18} />
        }
      >
        <Text variant="bodyStrong">{title}</Text>
      </ListRow>
      {isExpanded && <View style={styles.content}>{children}</View>}
    </RowCard>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md, padding: spacing.lg } });
