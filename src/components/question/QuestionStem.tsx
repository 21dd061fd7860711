import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { Text } from '../primitives/Text';
import { spacing } from '../theme/tokens';

export function QuestionStem({ stem }: { stem: string }): ReactElement {
  // The next question replaces this one on the same screen, which screen readers do not report.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(stem);
  }, [stem]);

  return (
    <Text role="heading" variant="title" style={styles.stem}>
      {stem}
    </Text>
  );
}

const styles = StyleSheet.create({ stem: { marginBottom: spacing.xs } });
