import { stripMarkup } from './markup';
import { sumNumbers } from '../math';

// Widths are in em, and estimated, so that a figure has its final layout in the first frame.

const FULL_WIDTH_CHARACTERS = /[\u2460-\uffef]/g;
const LATIN_CHARACTER_WIDTH = 0.6;
const LATIN_WORDS = /[^\s\u2460-\uffef-]+-?/g;
/** Japanese wraps at any character, but reads badly in a narrower column. */
const MIN_WRAPPED_WIDTH = 4.2;
const MAX_CELL_LINE_COUNT = 4;
/** Keeps a rounding error from wrapping a text's last character. */
const WIDTH_TOLERANCE = 0.2;

/** Returns the width of the longest of `markups` on one line. */
export function estimateMaxWidth(markups: readonly string[]): number {
  const widths = markups.map(stripMarkup).map((text) => {
    const latinLength = text.replace(FULL_WIDTH_CHARACTERS, '').length;
    return text.length - latinLength + latinLength * LATIN_CHARACTER_WIDTH;
  });
  return Math.max(0, ...widths) + WIDTH_TOLERANCE;
}

/** Returns the least width at which `markups` wrap to a few lines, with no word split. */
export function estimateMinWidth(markups: readonly string[]): number {
  const maxWidth = estimateMaxWidth(markups);
  const words = stripMarkup(markups.join(' ')).match(LATIN_WORDS) ?? [];
  return Math.max(
    estimateMaxWidth(words),
    Math.min(maxWidth, MIN_WRAPPED_WIDTH),
    maxWidth / MAX_CELL_LINE_COUNT,
  );
}

/** Divides `availableWidth` among `columns` of cell texts. Returns null if they do not fit. */
export function calculateColumnWidths(
  columns: readonly string[][],
  availableWidth: number,
): number[] | null {
  const layouts = columns.map((cells) => {
    const width = estimateMinWidth(cells);
    return { width, deficit: estimateMaxWidth(cells) - width };
  });
  let freeWidth = availableWidth - sumNumbers(layouts.map(({ width }) => width));
  if (freeWidth < 0) return null;

  // Short columns are served first, so that a name stays on one line and a sentence wraps.
  [...layouts]
    .sort((first, second) => first.deficit - second.deficit)
    .forEach((layout, index) => {
      const addedWidth = Math.min(layout.deficit, freeWidth / (layouts.length - index));
      layout.width += addedWidth;
      freeWidth -= addedWidth;
    });
  return layouts.map(({ width }) => width + freeWidth / layouts.length);
}
