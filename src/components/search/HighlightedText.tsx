import type { ReactElement, ReactNode } from 'react';

import { listQuerySpellings, type SearchQuery } from '../../utils/contentSearch/searchQuery';
import { findMatchRanges } from '../../utils/search';
import { Text } from '../primitives/Text';
import { createStylesHook } from '../theme/theme';

type HighlightedTextProps = {
  text: string;
  query: SearchQuery;
  variant: 'bodyStrong' | 'bodyMedium' | 'caption';
};

export function HighlightedText({ text, query, variant }: HighlightedTextProps): ReactElement {
  const styles = useStyles();
  const isCaption = variant === 'caption';
  const parts: ReactNode[] = [];
  let offset = 0;
  for (const { start, end } of findMatchRanges(text, listQuerySpellings(query))) {
    parts.push(
      text.slice(offset, start),
      <Text
        key={start}
        variant={isCaption ? 'captionStrong' : 'bodyStrong'}
        color="accentText"
        style={styles.match}
      >
        {text.slice(start, end)}
      </Text>,
    );
    offset = end;
  }
  return (
    <Text variant={variant} color={isCaption ? 'textMuted' : 'text'} style={styles.text}>
      {parts}
      {text.slice(offset)}
    </Text>
  );
}

const useStyles = createStylesHook((colors) => ({
  text: { flexShrink: 1 },
  match: { backgroundColor: colors.accentMuted },
}));
