import { findSpellingIndex, type SearchText, type Spelling } from './spelling';

/** Many texts as one. Without a JIT, one long scan is much faster than thousands of short ones. */
export type Corpus = SearchText & { endOffsets: number[] };

/** A spelling has no line break, so it cannot match across this separator. */
export const TEXT_SEPARATOR = '\n';

export function createCorpus(texts: readonly SearchText[]): Corpus {
  let endOffset = 0;
  return {
    text: texts.map(({ text }) => text).join(TEXT_SEPARATOR),
    hiraganaText: texts.map(({ hiraganaText }) => hiraganaText).join(TEXT_SEPARATOR),
    endOffsets: texts.map(({ text }) => (endOffset += text.length + TEXT_SEPARATOR.length)),
  };
}

/** Returns the indexes of the texts that contain any of `spellings`. */
export function findTextIndexes(corpus: Corpus, spellings: readonly Spelling[]): Set<number> {
  const { endOffsets } = corpus;
  const textIndexes = new Set<number>();
  for (const spelling of spellings) {
    let matchOffset = findSpellingIndex(corpus, spelling, 0);
    for (let textIndex = 0; matchOffset !== -1; textIndex += 1) {
      const endOffset = endOffsets[textIndex] ?? Infinity;
      if (matchOffset < endOffset) {
        textIndexes.add(textIndex);
        matchOffset = findSpellingIndex(corpus, spelling, endOffset);
      }
    }
  }
  return textIndexes;
}
