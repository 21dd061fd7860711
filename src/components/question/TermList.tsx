import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Term } from '../../utils/content/term';
import type { Language } from '../../utils/language';
import { Chip } from '../primitives/Chip';
import { spacing } from '../theme/tokens';
import { useTranslation } from '../translation';

export function TermList({ terms }: { terms: Term[] }): ReactElement {
  const { language } = useTranslation();
  return (
    <View style={styles.list}>
      {terms.map((term) => (
        <Chip key={term.text} label={formatTerm(term, language)} />
      ))}
    </View>
  );
}

function formatTerm({ text, kana, romaji }: Term, language: Language): string {
  if (language === 'en') return `${text} ${romaji}`;
  return kana === text ? text : `${text}（${kana}）`;
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: spacing.xs },
});
