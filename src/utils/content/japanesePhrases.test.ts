import { splitJapanesePhrases } from './japanesePhrases';

describe('splitJapanesePhrases', () => {
  it('keeps a comma with the particle before it', () => {
    expect(splitJapanesePhrases('米麹を、仕込む')).toEqual(['米麹を、', '仕込む']);
  });

  it('does not treat the first character of a listed word as a particle', () => {
    expect(splitJapanesePhrases('大根、にんじん')).toEqual(['大根、', 'にんじん']);
  });

  it('does not treat the first character of a reading as a particle', () => {
    expect(splitJapanesePhrases('芽胞（がほう）')).toEqual(['芽胞', '（がほう）']);
  });
});
