import { createStylesHook } from './theme';
import type { ColorName, Colors } from './tokens';

/** One static style per color, so that a render allocates no inline style. */
export const useTextColorStyles = createStylesHook((colors) =>
  mapColors(colors, (color) => ({ color })),
);

export const useBackgroundStyles = createStylesHook((colors) =>
  mapColors(colors, (backgroundColor) => ({ backgroundColor })),
);

export const useBorderStyles = createStylesHook((colors) =>
  mapColors(colors, (borderColor) => ({ borderColor })),
);

function mapColors<Style>(
  colors: Colors,
  createStyle: (color: string) => Style,
): Record<ColorName, Style> {
  const entries = Object.entries(colors).map(
    ([name, color]) => [name, createStyle(color)] as const,
  );
  return Object.fromEntries(entries) as Record<ColorName, Style>;
}
