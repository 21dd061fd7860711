/** A normalized text in two forms with equal offsets. Only `text` keeps its katakana. */
export type SearchText = { text: string; hiraganaText: string };

/** A normalized string to find in a SearchText. */
export type Spelling = {
  text: string;
  /** Whether hiragana and katakana are distinct. */
  isScriptSensitive: boolean;
  /** Where a match needs a word boundary. */
  wordBoundary: 'none' | 'start' | 'eitherEnd' | 'eitherEndInKatakana' | 'bothEnds';
  /** Unrelated words that start with `text`. */
  excludedWords?: readonly string[];
};

const LATIN_WORDS = /^[a-z ]+$/;
/** A shorter phonetic spelling often occurs inside unrelated words. */
export const MIN_DISTINCTIVE_LENGTH = 4;

export function createTypedSpelling(text: string): Spelling {
  return { text, isScriptSensitive: false, wordBoundary: getTypedWordBoundary(text) };
}

/** "zuke" finds "nukazuke", but "gin" must not find "origin", nor みそ find サラミソーセージ. */
function getTypedWordBoundary(text: string): Spelling['wordBoundary'] {
  const isDistinctive = text.length >= MIN_DISTINCTIVE_LENGTH;
  if (LATIN_WORDS.test(text)) return isDistinctive ? 'eitherEnd' : 'start';
  return isDistinctive ? 'none' : 'eitherEndInKatakana';
}

export function containsAnySpelling(
  searchText: SearchText,
  spellings: readonly Spelling[],
): boolean {
  for (const spelling of spellings) {
    if (findSpellingIndex(searchText, spelling, 0) !== -1) return true;
  }
  return false;
}

/** Returns -1 if there is no match at or after `fromIndex`. */
export function findSpellingIndex(
  { text, hiraganaText }: SearchText,
  spelling: Spelling,
  fromIndex: number,
): number {
  const scannedText = spelling.isScriptSensitive ? text : hiraganaText;
  let index = scannedText.indexOf(spelling.text, fromIndex);
  while (index !== -1 && !isValidMatch(text, index, spelling)) {
    index = scannedText.indexOf(spelling.text, index + 1);
  }
  return index;
}

function isValidMatch(text: string, start: number, spelling: Spelling): boolean {
  if (spelling.excludedWords?.some((word) => text.startsWith(word, start))) return false;
  const end = start + spelling.text.length;
  switch (spelling.wordBoundary) {
    case 'none':
      return true;
    case 'start':
      return isWordBoundary(text, start);
    case 'eitherEnd':
      return isWordBoundary(text, start) || isWordBoundary(text, end);
    case 'eitherEndInKatakana':
      return (
        getPhoneticScript(text.charCodeAt(start)) !== 'katakana' ||
        isWordBoundary(text, start) ||
        isWordBoundary(text, end)
      );
    case 'bothEnds':
      return isWordBoundary(text, start) && isWordBoundary(text, end);
  }
}

/** Japanese has no spaces, so a change of script counts as a boundary. */
function isWordBoundary(text: string, index: number): boolean {
  const script = getPhoneticScript(text.charCodeAt(index));
  return script === undefined || script !== getPhoneticScript(text.charCodeAt(index - 1));
}

function getPhoneticScript(charCode: number): 'latin' | 'hiragana' | 'katakana' | undefined {
  if (charCode >= 0x61 && charCode <= 0x7a) return 'latin';
  if (charCode >= 0x3041 && charCode <= 0x3096) return 'hiragana';
  if ((charCode >= 0x30a1 && charCode <= 0x30f6) || charCode === 0x30fc) return 'katakana';
  return undefined;
}
