import type { ReactElement, ReactNode } from 'react';
import { AccessibilityInfo, View, type ViewProps } from 'react-native';

import { useHiddenIndexes } from './selfTest';
import { getPhraseText, parseMarkup, type Phrase } from '../../utils/content/markup';
import { useOpenTerm } from '../glossary/openTermContext';
import { Text } from '../primitives/Text';
import { createStylesHook } from '../theme/theme';
import type { ColorName } from '../theme/tokens';
import type { TextVariant } from '../theme/typography';
import { useTranslation } from '../translation';

const KEY_VARIANT_BY_VARIANT: Partial<Record<TextVariant, TextVariant>> = {
  option: 'label',
  body: 'bodyStrong',
  bodyMedium: 'bodyStrong',
  caption: 'captionStrong',
};

type MarkedTextProps = { markup: string; variant?: TextVariant; color?: ColorName };

/** Content text with its key phrases and term links. A self-test hides the key phrases. */
export function MarkedText({ markup, variant = 'body', color }: MarkedTextProps): ReactElement {
  const { t, language } = useTranslation();
  const styles = useStyles();
  const openTerm = useOpenTerm();
  const phrases = parseMarkup(markup);
  const [hiddenIndexes, revealPhrase] = useHiddenIndexes(
    phrases.flatMap(({ isKey }, index) => (isKey ? index : [])),
  );
  const [firstHiddenIndex] = hiddenIndexes;
  const hasHiddenPhrase = firstHiddenIndex !== undefined;
  const keyVariant = KEY_VARIANT_BY_VARIANT[variant] ?? variant;

  function renderPhrase({ isKey, spans }: Phrase, phraseIndex: number): ReactNode[] {
    return spans.map(({ text, termId }, spanIndex) => {
      const key = `${phraseIndex}-${spanIndex}`;
      if (hiddenIndexes.includes(phraseIndex)) {
        // Without a role, pressable text is a link, which screen readers read separately.
        return (
          <Text
            key={key}
            role="none"
            variant={keyVariant}
            color="mask"
            style={styles.hiddenPhrase}
            onPress={() => revealPhrase(phraseIndex)}
          >
            {text}
          </Text>
        );
      }
      // A tap that narrowly misses a hidden phrase must not open a sheet that contains the answer.
      if (termId && !hasHiddenPhrase) {
        return (
          <Text
            key={key}
            role="link"
            variant={isKey ? keyVariant : variant}
            color="primary"
            style={[styles.link, isKey && styles.keyPhrase]}
            onPress={() => openTerm(termId)}
          >
            {text}
          </Text>
        );
      }
      if (!isKey) return text;
      return (
        <Text key={key} variant={keyVariant} style={styles.keyPhrase}>
          {text}
        </Text>
      );
    });
  }

  /** For a screen reader, the whole text is one button that reveals the phrase at `phraseIndex`. */
  function getRevealButtonProps(phraseIndex: number): ViewProps {
    const texts = phrases.map(getPhraseText);
    const revealAndAnnounce = (): void => {
      revealPhrase(phraseIndex);
      AccessibilityInfo.announceForAccessibility(texts[phraseIndex] ?? '');
    };
    return {
      accessible: true,
      accessibilityLanguage: language,
      role: 'button',
      'aria-label': texts
        .map((text, index) => (hiddenIndexes.includes(index) ? t('selfTest.blank') : text))
        .join(''),
      accessibilityHint: t('selfTest.revealHint'),
      // A double tap calls onAccessibilityTap on iOS, and the activate action on Android.
      onAccessibilityTap: revealAndAnnounce,
      accessibilityActions: [{ name: 'activate', label: t('selfTest.reveal') }],
      onAccessibilityAction: revealAndAnnounce,
    };
  }

  return (
    <View style={styles.container} {...(hasHiddenPhrase && getRevealButtonProps(firstHiddenIndex))}>
      <Text aria-hidden={hasHiddenPhrase} variant={variant} color={color}>
        {phrases.flatMap(renderPhrase)}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { flexShrink: 1 },
  // An undefined lineHeight is inherited from the enclosing text.
  keyPhrase: { lineHeight: undefined, backgroundColor: colors.accentMuted },
  // The glyphs stay, so nothing reflows. They have this color, as Android ignores a transparent one.
  hiddenPhrase: { lineHeight: undefined, backgroundColor: colors.mask },
  link: { lineHeight: undefined, textDecorationLine: 'underline' },
}));
