import { getMemoLength, normalizeMemoText } from './memo';

describe('normalizeMemoText', () => {
  it.each([
    ['trims spaces and line breaks', ' \n koji\t\n', 'koji'],
    ['trims ideographic spaces', '\u3000麹\u3000', '麹'],
    ['keeps inner whitespace', 'rice  koji\n\nmiso', 'rice  koji\n\nmiso'],
    ['returns an empty string for whitespace only', ' \u3000\n', ''],
    ['removes NUL characters', 'ko\0ji', 'koji'],
  ])('%s', (_name, typedText, expectedText) => {
    expect(normalizeMemoText(typedText)).toBe(expectedText);
  });

  it.each(['a', '麹', '🍶'])('keeps the first 1,000 of 1,001 × %s', (character) => {
    expect(normalizeMemoText(character.repeat(1001))).toBe(character.repeat(1000));
  });

  it('does not split a surrogate pair at the limit', () => {
    const prefix = 'a'.repeat(999);

    expect(normalizeMemoText(`${prefix}𩸽b`)).toBe(`${prefix}𩸽`);
  });

  it('does not split a joined emoji at the limit', () => {
    const prefix = 'a'.repeat(999);

    expect(normalizeMemoText(`${prefix}👩‍🍳`)).toBe(prefix);
  });

  it('does not count leading whitespace toward the limit', () => {
    expect(normalizeMemoText(`  ${'a'.repeat(1000)}`)).toBe('a'.repeat(1000));
  });

  it('trims whitespace that truncation leaves at the end', () => {
    expect(normalizeMemoText(`${'a'.repeat(999)} b`)).toBe('a'.repeat(999));
  });
});

describe('getMemoLength', () => {
  it.each([
    ['counts code points, not UTF-16 code units', '麹🍶𩸽', 3],
    ['ignores the whitespace that is trimmed', '  rice koji \n', 9],
    ['counts past the limit', 'a'.repeat(1005), 1005],
  ])('%s', (_name, typedText, expectedLength) => {
    expect(getMemoLength(typedText)).toBe(expectedLength);
  });
});
