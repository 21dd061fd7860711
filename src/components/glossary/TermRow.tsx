import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { useOpenTerm } from './openTermContext';
import { splitDefinition } from '../../utils/content/glossary';
import { formatEnglishName, type Term } from '../../utils/content/term';
import type { Language } from '../../utils/language';
import { useHiddenIndexes } from '../markedText/selfTest';
import { ListRow } from '../primitives/ListRow';
import { Text } from '../primitives/Text';
import { createStylesHook } from '../theme/theme';
import { spacing } from '../theme/tokens';
import { useTranslation } from '../translation';

/** A self-test hides the term's names, and its definition is the cue. */
export function TermRow({ term, language }: { term: Term; language: Language }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const openTerm = useOpenTerm();
  const [hiddenIndexes, revealIndex] = useHiddenIndexes([0]);
  const isHidden = hiddenIndexes.length > 0;
  const [name, secondaryName] =
    language === 'ja' ? [term.text, term.kana] : [formatEnglishName(term), term.text];
  const definitionParts = isHidden ? splitDefinition(term, language) : [term.definition[language]];
  const blank = t('selfTest.blank');
  const spokenDefinition = definitionParts
    .map((part, partIndex) => (partIndex % 2 === 0 ? part : blank))
    .join('');

  function revealName(): void {
    revealIndex(0);
    AccessibilityInfo.announceForAccessibility(name);
  }

  return (
    <ListRow
      hasChevron
      aria-label={[isHidden ? blank : name, spokenDefinition].join(t('term.separator'))}
      accessibilityHint={isHidden ? t('selfTest.revealHint') : undefined}
      onPress={isHidden ? revealName : () => openTerm(term.id)}
    >
      <View aria-hidden={isHidden} style={[styles.nameBox, isHidden && styles.mask]}>
        <View style={[styles.names, isHidden && styles.invisible]}>
          <Text variant="label" style={styles.name}>
            {name}
          </Text>
          {secondaryName !== name && (
            <Text variant="caption" color="textMuted" style={styles.name}>
              {secondaryName}
            </Text>
          )}
        </View>
      </View>
      <Text variant="caption" color="textMuted">
        {definitionParts.map((part, partIndex) =>
          partIndex % 2 === 0 ? (
            part
          ) : (
            <Text key={partIndex} variant="caption" color="mask" style={styles.mask}>
              {part}
            </Text>
          ),
        )}
      </Text>
    </ListRow>
  );
}

const useStyles = createStylesHook((colors) => ({
  nameBox: { alignSelf: 'flex-start', maxWidth: '100%' },
  names: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  name: { flexShrink: 1 },
  mask: { backgroundColor: colors.mask },
  invisible: { opacity: 0 },
}));
