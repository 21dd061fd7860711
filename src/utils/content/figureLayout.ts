import { splitJapanesePhrases } from './japanesePhrases';
import { stripMarkup } from './markup';
import { sumNumbers } from '../math';

// Widths are in em, and estimated, so that a figure has its final layout in the first frame.

const FULL_WIDTH_CHARACTERS = /[\u2100-\uffef]/g;
const LATIN_CHARACTER_WIDTH = 0.6;
const LATIN_WORDS = /[^\s\u2100-\uffef-]+-?/g;
/** Japanese wraps at any character, but reads badly in a narrower column. */
const MIN_WRAPPED_WIDTH = 4.2;
const MAX_CELL_LINE_COUNT = 4;
/** Keeps a rounding error from wrapping a text's last character. */
const WIDTH_TOLERANCE = 0.2;

export function estimateTextWidth(text: string): number {
  const latinLength = text.replace(FULL_WIDTH_CHARACTERS, '').length;
  return text.length - latinLength + latinLength * LATIN_CHARACTER_WIDTH;
}

/** Returns the width of the longest of `markups` on one line. */
export function estimateMaxWidth(markups: readonly string[]): number {
  return Math.max(0, ...markups.map(stripMarkup).map(estimateTextWidth)) + WIDTH_TOLERANCE;
}

/** Returns the width of the longest Japanese phrase in `markups`. */
export function estimateMaxPhraseWidth(markups: readonly string[]): number {
  return estimateMaxWidth(markups.map(stripMarkup).flatMap(splitJapanesePhrases));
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
  const minWidths = columns.map(estimateMinWidth);
  if (sumNumbers(minWidths) > availableWidth) return null;

  const widths = [estimateMaxPhraseWidth, estimateTwoLineWidth, estimateMaxWidth].reduce(
    (currentWidths, estimateWidth) =>
      growColumns(currentWidths, columns.map(estimateWidth), availableWidth),
    minWidths,
  );
  const freeWidth = availableWidth - sumNumbers(widths);
  return widths.map((width) => width + freeWidth / widths.length);
}

/** Lines break unevenly, so two of them need more than half the width of one. */
function estimateTwoLineWidth(markups: readonly string[]): number {
  return 0.6 * estimateMaxWidth(markups);
}

function growColumns(widths: number[], targetWidths: number[], availableWidth: number): number[] {
  const layouts = widths.map((width, index) => ({
    width,
    deficit: Math.max(0, (targetWidths[index] ?? 0) - width),
  }));
  let freeWidth = availableWidth - sumNumbers(widths);

  // Short columns are served first, so that a name stays on one line and a sentence wraps.
  [...layouts]
    .sort((first, second) => first.deficit - second.deficit)
    .forEach((layout, index) => {
      const addedWidth = Math.min(layout.deficit, freeWidth / (layouts.length - index));
      layout.width += addedWidth;
      freeWidth -= addedWidth;
    });
  return layouts.map(({ width }) => width);
}
