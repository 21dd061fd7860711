import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ContentLanguageSwitch } from './ContentLanguageSwitch';
import { spacing } from '../../components/theme/tokens';

/** The line above a stem: `children`, then the あ/A switch. */
export function QuestionToolbar({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.toolbar}>
      <View style={styles.leading}>{children}</View>
      <ContentLanguageSwitch contentType="question" />
    </View>
  );
}

const styles = StyleSheet.create({
  // The switch's target is taller than its track, which already separates it from the stem.
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: -spacing.sm,
  },
  leading: { flex: 1 },
});
