import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HighlightedText } from './HighlightedText';
import { MatchDetail } from './MatchDetail';
import { formatEnglishName, formatTerm } from '../../utils/content/term';
import type { TermEntry } from '../../utils/contentSearch/searchEntry';
import type { SearchQuery } from '../../utils/contentSearch/searchQuery';
import { ListRow } from '../primitives/ListRow';
import { spacing } from '../theme/tokens';
import { useTranslation } from '../translation';

type TermResultRowProps = { entry: TermEntry; query: SearchQuery; onPress: () => void };

export function TermResultRow({ entry, query, onPress }: TermResultRowProps): ReactElement {
  const { language } = useTranslation();
  const { term } = entry;
  const name = language === 'ja' ? term.text : formatEnglishName(term);
  const reading = language === 'ja' ? term.kana : formatTerm(term, language);
  return (
    <ListRow hasChevron onPress={onPress}>
      <View style={styles.names}>
        <HighlightedText variant="bodyStrong" text={name} query={query} />
        {reading !== name && <HighlightedText variant="caption" text={reading} query={query} />}
      </View>
      <MatchDetail entry={entry} query={query} />
    </ListRow>
  );
}

const styles = StyleSheet.create({
  names: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
});
