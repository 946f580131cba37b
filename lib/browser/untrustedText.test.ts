import { sanitizeLine, sanitizeParagraphs } from './untrustedText';

describe('sanitizeLine', () => {
  it.each([
    ['keeps markup as text', '<b>&lt;</b>', '<b>&lt;</b>'],
    ['keeps the joiner of an emoji', '👩\u200d🚀', '👩\u200d🚀'],
    ['replaces control characters', 'a\r\nb\u0000c\u2028d', 'a b c d'],
    ['removes bidirectional controls', 'a\u202eb\u2066c', 'abc'],
    ['replaces a lone surrogate', 'a\ud83d', 'a\ufffd'],
    ['keeps text of exactly maxLength', 'abcdefghijkl', 'abcdefghijkl'],
    ['truncates longer text', 'abcdefghijklm', 'abcdefghijk…'],
    ['does not split a surrogate pair', 'abcdefghij😀m', 'abcdefghij…'],
  ])('%s', (_name, text, expectedText) => {
    expect(sanitizeLine(text, 12)).toBe(expectedText);
  });
});

describe('sanitizeParagraphs', () => {
  it.each([
    ['normalizes line breaks', 'a\r\nb\rc\nd', 'a\nb\nc\nd'],
    ['keeps one empty line in a row', 'a\n \n\n\nb', 'a\n\nb'],
    ['removes other controls', 'a\u202e\u0007b', 'a b'],
    ['truncates longer text', 'abcdef\nghijklm', 'abcdef\nghij…'],
  ])('%s', (_name, text, expectedText) => {
    expect(sanitizeParagraphs(text, 12)).toBe(expectedText);
  });
});
