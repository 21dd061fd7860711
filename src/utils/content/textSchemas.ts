import * as v from 'valibot';

import type { LocalizedText } from '../language';

// The content has tens of thousands of texts, so each is checked by one predicate and not copied.

export const textSchema = v.custom<string>(isText, 'must be a non-blank string');

export const localizedTextSchema = v.custom<LocalizedText>((value) => {
  const text = value as Partial<LocalizedText> | null | undefined;
  return isText(text?.en) && isText(text?.ja);
}, 'must have non-blank strings en and ja');

function isText(value: unknown): boolean {
  return typeof value === 'string' && value.trim() !== '';
}
