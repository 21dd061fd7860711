import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatEnglishName, type Term } from '../../utils/content/term';
import type { Language } from '../../utils/language';
import { RowCard } from '../primitives/Card';
import { Text } from '../primitives/Text';
import { useTheme } from '../theme/theme';
import { spacing } from '../theme/tokens';
import { useTranslation } from '../translation';

type TermProps = { term: Term; language: Language };

export function TermHeading({ term, language }: TermProps): ReactElement {
  const readings = [term.kana !== term.text && term.kana, language === 'en' && term.romaji].filter(
    Boolean,
  );
  return (
    <>
      {readings.length > 0 && (
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.5}>
          {readings.join(' · ')}
        </Text>
      )}
      <Text role="heading" accessibilityLanguage="ja" variant="display" maxFontSizeMultiplier={1.3}>
        {term.text}
      </Text>
    </>
  );
}

export function TermDetails({ term, language }: TermProps): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const facts = [
    { label: t('term.origin'), value: term.origin?.[language] },
    { label: t('term.ingredients'), value: term.ingredients?.[language] },
    { label: t('term.microbes'), value: term.microbes?.[language] },
    { label: t('term.aliases'), value: term.aliases.join(t('term.separator')) },
  ].filter(({ value }) => value);

  return (
    <>
      <Text>
        {language === 'en' && <Text variant="bodyStrong">{`${formatEnglishName(term)}. `}</Text>}
        {term.definition[language]}
      </Text>
      {facts.length > 0 && (
        <RowCard>
          {facts.map(({ label, value }) => (
            <View
              key={label}
              accessible
              accessibilityLanguage={language}
              style={[styles.fact, !isLargeText && styles.inlineFact]}
            >
              <Text variant="caption" color="textMuted" style={!isLargeText && styles.inlineLabel}>
                {label}
              </Text>
              <Text style={!isLargeText && styles.inlineValue}>{value}</Text>
            </View>
          ))}
        </RowCard>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fact: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  inlineFact: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  inlineLabel: { width: '32%' },
  inlineValue: { flex: 1 },
});
