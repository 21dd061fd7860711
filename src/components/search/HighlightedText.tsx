import type { ReactElement } from 'react';

import { listQuerySpellings, type SearchQuery } from '../../utils/contentSearch/searchQuery';
import { findMatchRanges } from '../../utils/search';
import { isOffsetInRanges, splitAtRanges, type TextRange } from '../../utils/textRange';
import { Text } from '../primitives/Text';
import { createStylesHook } from '../theme/theme';

type HighlightedTextProps = {
  text: string;
  query: SearchQuery;
  /** The parts of a stem that StemText would emphasize. */
  negationRanges?: TextRange[];
  variant: 'bodyStrong' | 'bodyMedium' | 'caption';
};

export function HighlightedText({
  text,
  query,
  negationRanges = [],
  variant,
}: HighlightedTextProps): ReactElement {
  const styles = useStyles();
  const isCaption = variant === 'caption';
  const matchRanges = findMatchRanges(text, listQuerySpellings(query));
  const parts = splitAtRanges(text, [...matchRanges, ...negationRanges]).map((part) => {
    const isMatch = isOffsetInRanges(part.offset, matchRanges);
    const isNegation = isOffsetInRanges(part.offset, negationRanges);
    if (!isMatch && !isNegation) return part.text;
    return (
      <Text
        key={part.offset}
        variant={isCaption ? 'captionStrong' : 'bodyStrong'}
        color="accentText"
        style={[isMatch && styles.match, isNegation && styles.negation]}
      >
        {part.text}
      </Text>
    );
  });
  return (
    <Text variant={variant} color={isCaption ? 'textMuted' : 'text'} style={styles.text}>
      {parts}
    </Text>
  );
}

const useStyles = createStylesHook((colors) => ({
  text: { flexShrink: 1 },
  negation: { color: colors.danger, textDecorationLine: 'underline' },
  match: { backgroundColor: colors.accentMuted },
}));
