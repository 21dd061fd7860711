import { insertLineBreaks } from './lineBreaks';

describe('insertLineBreaks', () => {
  it.each([
    ['after a comma', 'パン、ビール、ワイン', 'パン、ビール、\nワイン'],
    ['before a reading', '酢酸菌（さくさんきん）', '酢酸菌\n（さくさんきん）'],
    ['after a particle', '麹のつくり方と選び方', '麹のつくり方と\n選び方'],
    ['into even lines', '熱帯アジアの豆・米・果実', '熱帯アジアの\n豆・米・果実'],
  ])('breaks %s', (_description, text, expected) => {
    expect(insertLineBreaks(text, 9)).toBe(expected);
  });

  it('keeps the marks around a break', () => {
    expect(insertLineBreaks('**[濃口（こいくち）](koikuchi-shoyu)**', 7)).toBe(
      '**[濃口\n（こいくち）](koikuchi-shoyu)**',
    );
  });

  it.each([
    ['text that fits exactly', '**日本酒**ができるまで'],
    ['a single phrase', 'シュールストレミング'],
    ['English with a Japanese name', 'Kept in the kura (酒の蔵)'],
  ])('does not break %s', (_description, markup) => {
    expect(insertLineBreaks(markup, 9)).toBe(markup);
  });
});
