import { Children, type ReactNode } from 'react';
import { Text as NativeText } from 'react-native';

import type { FontFamily } from './typography';

/** CJK punctuation, kana, kanji and full-width forms. */
const JAPANESE_RUN = /([\u3000-\u30ff\u3400-\u9fff\uf900-\ufaff\uff00-\uffef]+)/;
/** A whole string such as "8/10", "85%" or "¥480". Digits inside a sentence keep its font. */
const FIGURE = /^([¥$+]?\d[\d.,:/%]*)$/;

type SecondaryFont = { fontFamily: FontFamily; runPattern: RegExp };

/** On a device not set to Japanese, the system's fallback font draws Chinese glyph forms. */
const SECONDARY_FONT_BY_FAMILY: Partial<Record<FontFamily, SecondaryFont>> = {
  Fraunces_600SemiBold: { fontFamily: 'ZenMaruGothic_700Bold', runPattern: JAPANESE_RUN },
  Inter_400Regular: { fontFamily: 'ZenKakuGothicNew_500Medium', runPattern: JAPANESE_RUN },
  Inter_500Medium: { fontFamily: 'ZenKakuGothicNew_500Medium', runPattern: JAPANESE_RUN },
  Inter_600SemiBold: { fontFamily: 'ZenKakuGothicNew_700Bold', runPattern: JAPANESE_RUN },
  ZenMaruGothic_700Bold: { fontFamily: 'Fraunces_600SemiBold', runPattern: FIGURE },
};

/** React Native has no font stacks, so each run in the secondary font becomes a nested text. */
export function applySecondaryFont(children: ReactNode, primaryFamily: FontFamily): ReactNode {
  const secondaryFont = SECONDARY_FONT_BY_FAMILY[primaryFamily];
  if (!secondaryFont) return children;
  return Array.isArray(children)
    ? Children.map(children, (child: ReactNode) => wrapRuns(child, secondaryFont))
    : wrapRuns(children, secondaryFont);
}

function wrapRuns(child: ReactNode, { fontFamily, runPattern }: SecondaryFont): ReactNode {
  if (typeof child !== 'string' && typeof child !== 'number') return child;
  // `split` puts the captured runs at the odd indexes.
  const parts = String(child).split(runPattern);
  if (parts.length === 1) return child;
  return parts.map((part, partIndex) =>
    partIndex % 2 === 0 ? (
      part
    ) : (
      <NativeText key={partIndex} style={{ fontFamily }}>
        {part}
      </NativeText>
    ),
  );
}
