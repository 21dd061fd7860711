import { estimateTextWidth } from './figureLayout';
import { splitJapanesePhrases } from './japanesePhrases';
import { insertNewlines, stripMarkup } from './markup';

/**
 * Breaks short Japanese `markup` between phrases, into even lines of at most `maxWidth` em.
 * A wider phrase gets a line of its own, which the platform wraps.
 */
export function insertLineBreaks(markup: string, maxWidth: number): string {
  const text = stripMarkup(markup);
  if (estimateTextWidth(text) <= maxWidth) return markup;

  const phrases = splitJapanesePhrases(text);
  let breakOffsets = findBreakOffsets(phrases, maxWidth);
  for (let width = maxWidth - 1; width > maxWidth / 2; width -= 1) {
    const narrowerOffsets = findBreakOffsets(phrases, width);
    if (narrowerOffsets.length > breakOffsets.length) break;
    breakOffsets = narrowerOffsets;
  }
  return insertNewlines(markup, breakOffsets);
}

function findBreakOffsets(phrases: readonly string[], maxWidth: number): number[] {
  const breakOffsets: number[] = [];
  let offset = 0;
  let lineWidth = 0;
  for (const phrase of phrases) {
    const phraseWidth = estimateTextWidth(phrase);
    if (lineWidth > 0 && lineWidth + phraseWidth > maxWidth) {
      breakOffsets.push(offset);
      lineWidth = 0;
    }
    lineWidth += phraseWidth;
    offset += phrase.length;
  }
  return breakOffsets;
}
