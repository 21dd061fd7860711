import { findKeyPhraseRanges, listLinkedTermIds, parseMarkup, stripMarkup } from './markup';

describe('parseMarkup', () => {
  it('separates a key phrase from the text around it', () => {
    expect(parseMarkup('Made with **rice** only')).toEqual([
      { isKey: false, spans: [{ text: 'Made with ' }] },
      { isKey: true, spans: [{ text: 'rice' }] },
      { isKey: false, spans: [{ text: ' only' }] },
    ]);
  });

  it('keeps a link and its reading in one key phrase', () => {
    expect(parseMarkup('**[麹](koji)（こうじ）**')).toEqual([
      { isKey: true, spans: [{ text: '麹', termId: 'koji' }, { text: '（こうじ）' }] },
    ]);
  });

  it('leaves brackets that form no link as text', () => {
    expect(parseMarkup('a [b] (c)')).toEqual([{ isKey: false, spans: [{ text: 'a [b] (c)' }] }]);
  });
});

describe('stripMarkup', () => {
  it('removes both marks', () => {
    expect(stripMarkup('**[Koji](koji)** makes [miso](miso)')).toBe('Koji makes miso');
  });
});

describe('findKeyPhraseRanges', () => {
  it('counts no character of a mark', () => {
    expect(findKeyPhraseRanges('[Koji](koji) is **NOT** yeast')).toEqual([{ start: 8, end: 11 }]);
  });
});

describe('listLinkedTermIds', () => {
  it('lists the links inside and outside key phrases', () => {
    expect(listLinkedTermIds('**[Koji](koji)** makes [miso](miso)')).toEqual(['koji', 'miso']);
  });
});
