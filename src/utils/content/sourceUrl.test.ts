import { splitSourceUrl } from './sourceUrl';

describe('splitSourceUrl', () => {
  it('decodes a UTF-8 path', () => {
    expect(splitSourceUrl('https://www.example.org/word/%E9%86%B8%E9%80%A0')).toEqual({
      host: 'example.org',
      path: '/word/醸造',
    });
  });

  it('keeps an EUC-JP path encoded', () => {
    expect(splitSourceUrl('http://example.org/%c8%be%df%b7%c7%ee').path).toBe(
      '/%c8%be%df%b7%c7%ee',
    );
  });
});
