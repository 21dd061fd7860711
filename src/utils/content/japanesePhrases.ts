const JAPANESE_CHARACTER = /[ぁ-ヿ一-鿿]/;

// Hermes has no Intl.Segmenter, and Android's Text has no phrase-based line breaking.
const PHRASE_BOUNDARY = new RegExp(
  [
    /(?<=[、。・＋→を])(?![、。）」])/,
    /(?=[（「『])/,
    // A particle or a verb ending, before a word that does not start with hiragana.
    /(?<=[のにへとでやはがもるたいて]|から|より|[^き]な|[^ぱ]く|[一-鿿]う)(?=[ァ-ヺ一-鿿\dA-Z])/,
    // A particle after a noun, before hiragana that is neither a second particle nor a verb ending.
    /(?<=[ァ-ヺー一-鿿）」][のにが])(?=[あ-ん])(?![はもらりるれっ])/,
  ]
    .map(({ source }) => source)
    .join('|'),
);

/** Splits plain `text` where a line break reads well. Returns [] for text with spaces or no Japanese. */
export function splitJapanesePhrases(text: string): string[] {
  return JAPANESE_CHARACTER.test(text) && !text.includes(' ') ? text.split(PHRASE_BOUNDARY) : [];
}
