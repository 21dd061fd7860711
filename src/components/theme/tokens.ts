export const lightColors = {
  background: '#FAF6EE',
  surface: '#FFFFFF',
  surfaceMuted: '#F1EADC',
  border: '#E5DCCA',
  text: '#23201B',
  textMuted: '#6A6154',
  primary: '#26386B',
  onPrimary: '#FFFFFF',
  primaryMuted: '#E6EAF5',
  hero: '#22325C',
  heroControl: '#414F73',
  onHero: '#FFFFFF',
  onHeroMuted: '#C9D3EC',
  accent: '#F0B04A',
  onAccent: '#2A1D05',
  accentMuted: '#FCEFD6',
  accentText: '#8A5406',
  success: '#2C6E43',
  successMuted: '#E3F2E5',
  danger: '#B0392B',
  dangerMuted: '#FBE8E3',
  chapter1: '#EAF0D9',
  chapter2: '#F8E8CF',
  chapter3: '#FBE4DD',
  chapter4: '#DCEFEA',
  chapter5: '#ECE4F3',
  chapter6: '#E0EAF8',
  mask: '#F4BDB2',
  switchTrack: '#B9AF9C',
  scrim: '#12151E80',
  transparent: 'transparent',
};

export type Colors = typeof lightColors;

export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: '#12151E',
  surface: '#1C212E',
  surfaceMuted: '#282E3E',
  border: '#30374A',
  text: '#F3EEE4',
  textMuted: '#A9AEBC',
  primary: '#B4C5F5',
  onPrimary: '#14203F',
  primaryMuted: '#27314F',
  hero: '#26386B',
  heroControl: '#445480',
  onHero: '#FFFFFF',
  onHeroMuted: '#C9D3EC',
  accent: '#F0B04A',
  onAccent: '#2A1D05',
  accentMuted: '#3A2E17',
  accentText: '#F4C372',
  success: '#83D19C',
  successMuted: '#1B3326',
  danger: '#F59C8D',
  dangerMuted: '#3D2220',
  chapter1: '#2A3320',
  chapter2: '#3B2F1F',
  chapter3: '#42302F',
  chapter4: '#1B302E',
  chapter5: '#312A40',
  chapter6: '#202C44',
  mask: '#7A3B35',
  switchTrack: '#565E73',
  scrim: '#000000B3',
  transparent: 'transparent',
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radius = { chip: 999, control: 16, card: 20, hero: 26 } as const;

export const MIN_TARGET_SIZE = 44;
export const MAX_CONTENT_WIDTH = 560;
export const MOTION_DURATION_MS = 220;

const CHAPTER_COLOR_NAMES = [
  'chapter1',
  'chapter2',
  'chapter3',
  'chapter4',
  'chapter5',
  'chapter6',
] as const;

export function getChapterColorName(chapterId: number): ColorName {
  return CHAPTER_COLOR_NAMES[chapterId - 1] ?? 'surfaceMuted';
}
