import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getPhraseText, parseMarkup } from '../../utils/content/markup';
import { Text } from '../primitives/Text';

type StemTextProps = Omit<ComponentProps<typeof Text>, 'children'> & { stem: string };

/** In a stem, the key phrase mark emphasizes a negation, so a self-test never hides it. */
export function StemText({ stem, variant, ...textProps }: StemTextProps): ReactElement {
  const phrases = parseMarkup(stem);
  if (!phrases.some(({ isKey }) => isKey)) {
    return (
      <Text variant={variant} {...textProps}>
        {stem}
      </Text>
    );
  }
  return (
    <Text variant={variant} {...textProps}>
      {phrases.map((phrase, phraseIndex) =>
        phrase.isKey ? (
          <Text key={phraseIndex} variant={variant} color="danger" style={styles.emphasis}>
            {getPhraseText(phrase)}
          </Text>
        ) : (
          getPhraseText(phrase)
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({ emphasis: { textDecorationLine: 'underline' } });
