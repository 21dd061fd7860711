import * as v from 'valibot';

import { localizedTextSchema, textSchema } from './textSchemas';
import type { Language } from '../language';

/** A glossary entry. A fermented food also has `origin`, `ingredients` and `microbes`. */
export type Term = v.InferOutput<typeof termSchema>;

export const termSchema = v.object({
  id: textSchema,
  text: textSchema,
  kana: textSchema,
  romaji: textSchema,
  englishName: textSchema,
  aliases: v.array(textSchema),
  definition: localizedTextSchema,
  sectionId: textSchema,
  origin: v.optional(localizedTextSchema),
  ingredients: v.optional(localizedTextSchema),
  microbes: v.optional(localizedTextSchema),
});

/** Capitalizes the name, unless its case is significant, as in pH. */
export function formatEnglishName({ englishName }: Term): string {
  return englishName.replace(/^.(?![A-Z])/, (letter) => letter.toUpperCase());
}

/** Returns the term with its reading. Japanese shows no romaji. */
export function formatTerm({ text, kana, romaji }: Term, language: Language): string {
  if (language === 'en') return `${text} ${romaji}`;
  return kana === text ? text : `${text}（${kana}）`;
}
