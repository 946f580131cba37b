import * as fc from 'fast-check';

import {
  MAX_SEGMENT_LENGTH,
  MAX_SEGMENT_LINE_COUNT,
  TextEncodingError,
  TextSegmenter,
} from './TextSegmenter';

function getSegments(content: Uint8Array | string, chunkBytes = 262_144): string[] {
  const bytes = typeof content === 'string' ? Buffer.from(content) : content;
  const segmenter = new TextSegmenter();
  for (let offset = 0; offset < bytes.length; offset += chunkBytes) {
    segmenter.appendBytes(bytes.subarray(offset, offset + chunkBytes));
  }
  return segmenter.finishSegments();
}

describe.each([1, 2, 4096])('in chunks of %i bytes', (chunkBytes) => {
  it.each([
    ['a byte-order mark', '\ufeffone', ['one']],
    ['CRLF', 'one\r\n\r\ntwo\r\n', ['one\n\ntwo']],
    ['CR', 'one\r\rtwo\r', ['one\n\ntwo']],
    [
      'any script',
      'é Ελλάδα مرحبا שלום हिन्दी ไทย 日本語 👩‍💻',
      ['é Ελλάδα مرحبا שלום हिन्दी ไทย 日本語 👩‍💻'],
    ],
    ['markup', '<b>&amp;</b>', ['<b>&amp;</b>']],
    ['no content', '', []],
  ])('decodes UTF-8 with %s', (_name, content, expectedSegments) => {
    expect(getSegments(content, chunkBytes)).toEqual(expectedSegments);
  });

  it.each([
    ['Latin-1', Buffer.from('café au lait', 'latin1')],
    ['UTF-16 with a byte-order mark', Buffer.from('\ufeff日本語', 'utf16le')],
    ['UTF-16 without a byte-order mark', Buffer.from('plain', 'utf16le')],
    ['Shift JIS', Buffer.from('93fa967b8cea', 'hex')],
    ['UTF-8 that ends inside a character', Buffer.from('日本').subarray(0, -1)],
  ])('refuses %s', (_name, bytes) => {
    expect(() => getSegments(bytes, chunkBytes)).toThrow(TextEncodingError);
  });
});

it('keeps every line, in segments of a bounded line count', () => {
  const lines = fc.array(fc.oneof(fc.constant(''), fc.string({ unit: 'grapheme-composite' })), {
    minLength: 1,
    maxLength: 400,
    size: 'max',
  });

  fc.assert(
    fc.property(lines, fc.integer({ min: 1, max: 5000 }), (expectedLines, chunkBytes) => {
      const content = expectedLines.map((line) => `${line}\r\n`).join('');
      const linesBySegment = getSegments(content, chunkBytes).map((text) => text.split('\n'));

      expect(linesBySegment.flat()).toEqual(expectedLines);
      expect(linesBySegment.filter(({ length }) => length > MAX_SEGMENT_LINE_COUNT)).toEqual([]);
    }),
    { seed: 5, numRuns: 30 },
  );
});

it('splits 10 MB without a line break into bounded segments', () => {
  const segments = getSegments('x'.repeat(10_000_000));

  expect(segments).toHaveLength(10_000_000 / MAX_SEGMENT_LENGTH);
  expect(new Set(segments)).toEqual(new Set(['x'.repeat(MAX_SEGMENT_LENGTH)]));
});

it('splits a long line between words', () => {
  const segments = getSegments('eleven '.repeat(1000));

  expect(segments.flatMap((text) => text.trim().split(' '))).toEqual(Array(1000).fill('eleven'));
});

it('does not split a surrogate pair', () => {
  expect(getSegments(`x${'😀'.repeat(1000)}`)).toEqual([`x${'😀'.repeat(999)}`, '😀']);
});
