/** SQLite returns a stored lone surrogate as three replacement characters. */
const SURROGATE_PATTERN = /([\uD800-\uDBFF][\uDC00-\uDFFF])|[\uD800-\uDFFF]|\uFFFD{3}/g;

/** Replaces each with one U+FFFD, so that `text` has the same length when it is read back. */
export function replaceLoneSurrogates(text: string): string {
  return text.replace(SURROGATE_PATTERN, (_match, pair?: string) => pair ?? '\uFFFD');
}
