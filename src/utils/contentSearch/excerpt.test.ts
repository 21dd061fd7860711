import { createExcerpt } from './excerpt';
import { createTypedSpelling } from './spelling';

const SPELLINGS = [createTypedSpelling('koji')];

describe('createExcerpt', () => {
  it.each([
    ['joins the lines of a short text', 'rice\n\nKōji', 'rice Kōji'],
    ['starts shortly before a late match', 'abcdef0123456789koji012', '…0123456789koji01…'],
    ['fills the length before a match at the end', '0123456789012345koji', '…456789012345koji'],
    ['keeps the start when the match fits', '0123456789a koji', '0123456789a koji'],
    ['cuts no English word', 'It is traditionally koji molded rice', '…traditionally koji…'],
    ['truncates the end', 'koji 0123456789012345', 'koji 01234567890…'],
    ['starts at index 0 without a match', '012345678901234567', '0123456789012345…'],
  ])('%s', (_name, text, expectedExcerpt) => {
    expect(createExcerpt(text, SPELLINGS, 16)).toBe(expectedExcerpt);
  });

  it('splits no surrogate pair at either end', () => {
    const text = `${'🍶'.repeat(15)}koji${'🍶'.repeat(15)}`;

    expect(createExcerpt(text, SPELLINGS, 15)).toBe(`…${'🍶'.repeat(10)}koji🍶…`);
  });
});
