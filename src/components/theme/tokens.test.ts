import { darkColors, getChapterColorName, lightColors, type ColorName } from './tokens';

/** WCAG 2.2, success criterion 1.4.3. */
const MIN_CONTRAST_RATIO = 4.5;

/** A pressed list row is `surfaceMuted`. */
const NEUTRAL_BACKGROUNDS: ColorName[] = ['background', 'surface', 'surfaceMuted'];

const TINTED_BACKGROUNDS: ColorName[] = [
  'primaryMuted',
  'accentMuted',
  'successMuted',
  ...[1, 2, 3, 4, 5, 6].map(getChapterColorName),
];

/** Each text color, with the backgrounds that the components draw it on. */
const BACKGROUNDS_BY_TEXT_COLOR: [ColorName, ColorName[]][] = [
  ['text', [...NEUTRAL_BACKGROUNDS, ...TINTED_BACKGROUNDS, 'dangerMuted']],
  ['textMuted', [...NEUTRAL_BACKGROUNDS, ...TINTED_BACKGROUNDS]],
  ['primary', [...NEUTRAL_BACKGROUNDS, 'primaryMuted', 'accentMuted', 'successMuted']],
  ['success', ['surface', 'successMuted']],
  ['danger', [...NEUTRAL_BACKGROUNDS, 'dangerMuted', 'accentMuted']],
  ['accent', ['hero']],
  ['accentText', ['accentMuted']],
  ['onPrimary', ['primary', 'success', 'danger']],
  ['onAccent', ['accent']],
  ['onHero', ['hero', 'heroControl']],
  ['onHeroMuted', ['hero']],
];

/** `hexColor` is `#RRGGBB`. */
function calculateLuminance(hexColor: string) {
  const getLinearChannel = (offset: number) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getLinearChannel(1) + 0.7152 * getLinearChannel(3) + 0.0722 * getLinearChannel(5);
}

function calculateContrastRatio(firstColor: string, secondColor: string) {
  const luminances = [firstColor, secondColor].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe('calculateContrastRatio', () => {
  it.each([
    ['#000000', 21],
    ['#777777', 4.48],
    ['#0000FF', 8.59],
  ])('gives %s on white the ratio %d', (color, expectedRatio) => {
    expect(calculateContrastRatio(color, '#FFFFFF')).toBeCloseTo(expectedRatio);
  });
});

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_name, colors) => {
  it.each(BACKGROUNDS_BY_TEXT_COLOR)(
    'gives %s a contrast of at least 4.5 on each of its backgrounds',
    (textColor, backgrounds) => {
      const contrasts = backgrounds.map((background) => ({
        background,
        ratio: calculateContrastRatio(colors[textColor], colors[background]),
      }));

      // Negated, so that the NaN from a color that is not hexadecimal also fails.
      expect(contrasts.filter(({ ratio }) => !(ratio >= MIN_CONTRAST_RATIO))).toEqual([]);
    },
  );
});
