import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';
import { getOtherLanguage, type Language } from '../../utils/language';
import { createStylesHook } from '../theme/theme';
import { MIN_TARGET_SIZE } from '../theme/tokens';
import { useTranslation } from '../translation';

const SEGMENTS: { language: Language; glyph: string }[] = [
  { language: 'ja', glyph: 'あ' },
  { language: 'en', glyph: 'A' },
];
const SEGMENT_SIZE = 28;

type LanguageToggleProps = { selectedLanguage: Language; onSelect: (language: Language) => void };

/** One button that selects the other language, since each half alone is too small a target. */
export function LanguageToggle({ selectedLanguage, onSelect }: LanguageToggleProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const otherLanguage = getOtherLanguage(selectedLanguage);
  return (
    <Touchable
      aria-label={t(`contentLanguage.switchTo.${otherLanguage}`)}
      onPress={() => onSelect(otherLanguage)}
      style={styles.target}
    >
      <View aria-hidden style={styles.track}>
        {SEGMENTS.map(({ language, glyph }) => (
          <View
            key={language}
            style={[styles.segment, language === selectedLanguage && styles.selected]}
          >
            <Text
              variant="captionStrong"
              color={language === selectedLanguage ? 'onPrimary' : 'textMuted'}
              maxFontSizeMultiplier={1.3}
            >
              {glyph}
            </Text>
          </View>
        ))}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  target: { justifyContent: 'center', minHeight: MIN_TARGET_SIZE },
  track: {
    flexDirection: 'row',
    padding: 2,
    borderRadius: SEGMENT_SIZE,
    backgroundColor: colors.surfaceMuted,
  },
  segment: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SEGMENT_SIZE,
    height: SEGMENT_SIZE,
    borderRadius: SEGMENT_SIZE / 2,
    backgroundColor: colors.surfaceMuted,
  },
  selected: { backgroundColor: colors.primary },
}));
