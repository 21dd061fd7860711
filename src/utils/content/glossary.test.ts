import { groupTerms } from './glossary';
import { fullBank } from '../../../tests/support/fixedBank';
import type { Language } from '../language';

function groupNames(names: string[], language: Language) {
  const terms = names.map((name) => ({ ...fullBank.terms[0]!, kana: name, englishName: name }));
  return groupTerms(terms, language).map((group) => [
    group.initial,
    ...group.terms.map(({ kana }) => kana),
  ]);
}

describe('groupTerms', () => {
  it('groups kana by row, whatever the script or voicing', () => {
    expect(groupNames(['パン', 'こうじ', 'ヴルスト', 'ガリ', 'はっこう', 'ワイン'], 'ja')).toEqual([
      ['あ', 'ヴルスト'],
      ['か', 'ガリ', 'こうじ'],
      ['は', 'はっこう', 'パン'],
      ['わ', 'ワイン'],
    ]);
  });

  it('puts every hiragana from ぁ to を in one of the ten rows', () => {
    const names = Array.from({ length: 82 }, (_, offset) => String.fromCharCode(0x3041 + offset));

    expect(groupNames(names, 'ja').map(([initial]) => initial)).toEqual([
      ...'あかさたなはまやらわ',
    ]);
  });

  it('sorts a long vowel mark as its vowel', () => {
    expect(groupNames(['ちくわ', 'チーズ', 'ちあい'], 'ja')).toEqual([
      ['た', 'ちあい', 'チーズ', 'ちくわ'],
    ]);
  });

  it('sorts small kana as full-size kana', () => {
    expect(groupNames(['かっぱ', 'かつお'], 'ja')).toEqual([['か', 'かつお', 'かっぱ']]);
  });

  it('sorts a stroked letter as its plain letter', () => {
    expect(groupNames(['rømme', 'rock salt'], 'en')).toEqual([['R', 'rock salt', 'rømme']]);
  });

  it('ignores case and diacritics in English, and puts digits first', () => {
    expect(groupNames(['ester', 'Époisses', 'Edam', '3-step', 'acid'], 'en')).toEqual([
      ['#', '3-step'],
      ['A', 'acid'],
      ['E', 'Edam', 'Époisses', 'ester'],
    ]);
  });
});
