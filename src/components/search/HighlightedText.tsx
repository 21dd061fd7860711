import type { ReactElement, ReactNode } from 'react';

import { findMatchRanges } from '../../utils/search';
import { Text } from '../primitives/Text';
import { createStylesHook } from '../theme/theme';

type HighlightedTextProps = { text: string; words: readonly string[]; isCaption?: boolean };

export function HighlightedText({
  text,
  words,
  isCaption = false,
}: HighlightedTextProps): ReactElement {
  const styles = useStyles();
  const parts: ReactNode[] = [];
  let offset = 0;
  for (const { start, end } of findMatchRanges(text, words)) {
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
    <Text
      variant={isCaption ? 'caption' : 'bodyMedium'}
      color={isCaption ? 'textMuted' : 'text'}
      style={styles.text}
    >
      {parts}
      {text.slice(offset)}
    </Text>
  );
}

const useStyles = createStylesHook((colors) => ({
  text: { flexShrink: 1 },
  match: { backgroundColor: colors.accentMuted },
}));
