import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { replaceLoneSurrogates } from '../surrogates';

/** In code points, which is also what SQLite's length() counts. */
export const MAX_MEMO_LENGTH = 1000;

export type Memo = { questionId: string; text: string; updatedAt: string };

/** Typed text that is not stored yet. */
export type MemoDraft = { text: string; status: 'saving' | 'failed' };

export type MemoSaveStatus = MemoDraft['status'] | 'saved';

export function getMemoLength(typedText: string): number {
  return Array.from(trimMemoText(typedText)).length;
}

/** Returns the text to store: trimmed, and cut after the last whole character within the limit. */
export function normalizeMemoText(typedText: string): string {
  let text = '';
  let length = 0;
  for (const grapheme of splitGraphemes(trimMemoText(typedText))) {
    length += Array.from(grapheme).length;
    if (length > MAX_MEMO_LENGTH) break;
    text += grapheme;
  }
  return text.trimEnd();
}

function trimMemoText(typedText: string): string {
  // SQLite on iOS truncates a bound string at NUL.
  return replaceLoneSurrogates(typedText).replaceAll('\0', '').trim();
}
