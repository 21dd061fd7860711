export const MAX_MEMO_LENGTH = 1000;

export type Memo = { questionId: string; text: string; updatedAt: string };

/** Counts code points, as the limit and SQLite's length() do. */
export function getMemoLength(typedText: string): number {
  return splitCodePoints(typedText).length;
}

/** Returns the text to store: trimmed, and cut to the first MAX_MEMO_LENGTH code points. */
export function normalizeMemoText(typedText: string): string {
  return splitCodePoints(typedText).slice(0, MAX_MEMO_LENGTH).join('').trimEnd();
}

function splitCodePoints(typedText: string): string[] {
  // SQLite on iOS truncates a bound string at NUL.
  return Array.from(typedText.replaceAll('\0', '').trim());
}
