import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatTerm, type Term } from '../../utils/content/term';
import { useOpenTerm } from '../glossary/openTermContext';
import { Chip } from '../primitives/Chip';
import { Touchable } from '../primitives/Touchable';
import { MIN_TARGET_SIZE, spacing } from '../theme/tokens';
import { useTranslation } from '../translation';

export function TermList({ terms }: { terms: Term[] }): ReactElement {
  const { language } = useTranslation();
  const openTerm = useOpenTerm();
  return (
    <View style={styles.list}>
      {terms.map((term) => (
        <Touchable key={term.id} onPress={() => openTerm(term.id)} style={styles.target}>
          <Chip label={formatTerm(term, language)} background="primaryMuted" foreground="primary" />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, marginBottom: -spacing.sm },
  target: {
    justifyContent: 'center',
    minWidth: MIN_TARGET_SIZE,
    maxWidth: '100%',
    minHeight: MIN_TARGET_SIZE,
    paddingVertical: 2,
  },
});
