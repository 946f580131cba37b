import { parsePageDownload } from './parsePageDownload';

const LINK = { type: 'link', url: 'https://files.test/report', fileName: null };
const FILE = {
  type: 'file',
  fileId: '1-2',
  fileName: 'a.pdf',
  mimeType: 'image/png',
  sizeBytes: 0,
};

it.each([LINK, FILE])('accepts a $type and drops unknown properties', (download) => {
  expect(parsePageDownload(JSON.stringify({ ...download, extra: 1 }))).toEqual(download);
});

it('refuses text that is not JSON', () => {
  expect(parsePageDownload('{')).toBeNull();
});

it.each([
  ['null', null],
  ['another type', { ...FILE, type: 'chunk' }],
  ['a URL that is not HTTP or HTTPS', { ...LINK, url: 'ftp://files.test/report' }],
  ['a URL with no host', { ...LINK, url: 'https://' }],
  ['a URL over the limit', { ...LINK, url: LINK.url + 'a'.repeat(16_384) }],
  ['a file name over the limit', { ...FILE, fileName: 'a'.repeat(1025) }],
  ['a MIME type over the limit', { ...FILE, mimeType: 'a'.repeat(256) }],
  ['a file id with punctuation', { ...FILE, fileId: '");' }],
  ['a negative size', { ...FILE, sizeBytes: -1 }],
  ['a fractional size', { ...FILE, sizeBytes: 0.5 }],
  ['a message over the limit', { ...FILE, extra: 'a'.repeat(65_536) }],
])('refuses %s', (_name, message) => {
  expect(parsePageDownload(JSON.stringify(message))).toBeNull();
});
