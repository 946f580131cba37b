import { URL as StandardURL } from 'node:url';

import * as fc from 'fast-check';
import { URL as PhoneURL } from 'whatwg-url-minimum';

import { parseAddressInput } from './parseAddressInput';

const ADDRESSES_WITHOUT_SCHEME = [
  ['example.com', 'https://example.com/'],
  ['  Example.COM ', 'https://example.com/'],
  ['example.com.', 'https://example.com./'],
  ['name-.example.com', 'https://name-.example.com/'],
  ['gov.uk', 'https://gov.uk/'],
  ['name.github.io', 'https://name.github.io/'],
  ['example.co.uk/a?b=1#c', 'https://example.co.uk/a?b=1#c'],
  ['example.com?q=1', 'https://example.com/?q=1'],
  ['example.com/@name', 'https://example.com/@name'],
  ['example.com/my file.pdf', 'https://example.com/my%20file.pdf'],
  ['example.org/wiki/Help:Index', 'https://example.org/wiki/Help:Index'],
  ['example.org/?next=http://a.test', 'https://example.org/?next=http://a.test'],
  ['//example.com/a', 'https://example.com/a'],
  ['example.com:8443', 'https://example.com:8443/'],
  ['192.168.1.1', 'https://192.168.1.1/'],
  ['192.168.1.1:8080', 'https://192.168.1.1:8080/'],
  ['192。168。1。1', 'https://192.168.1.1/'],
  ['[::1]:8080', 'https://[::1]:8080/'],
  ['localhost', 'https://localhost/'],
  ['localhost:3000', 'https://localhost:3000/'],
  ['nas:8080/', 'https://nas:8080/'],
  ['printer.local', 'https://printer.local/'],
  ['router.lan', 'https://router.lan/'],
  ['login.test', 'https://login.test/'],
  ['bücher.de', 'https://xn--bcher-kva.de/'],
  ['BÜCHER.DE', 'https://xn--bcher-kva.de/'],
  ['bu\u0308cher.de', 'https://xn--bcher-kva.de/'],
  ['straße.de', 'https://xn--strae-oqa.de/'],
  ['пример.рф', 'https://xn--e1afmkfd.xn--p1ai/'],
  ['example。com', 'https://example.com/'],
  ['ｅｘａｍｐｌｅ．ｏｒｇ', 'https://example.org/'],
  ['example.com：8443', 'https://example.com:8443/'],
  ['\u200eexample.com\n', 'https://example.com/'],
  ['\ufeff\u202aexam\u00adple\u200b.com\u202c\u00a0', 'https://example.com/'],
];

const ADDRESSES_WITH_SCHEME = [
  ['HTTPS://Example.COM/A b?Q=Z', 'https://example.com/A%20b?Q=Z'],
  ['HTTP://example.com', 'http://example.com/'],
  ['http://nas:8080/', 'http://nas:8080/'],
  ['https://example.com:443', 'https://example.com/'],
  ['https://b%C3%BCcher.de/ü', 'https://xn--bcher-kva.de/%C3%BC'],
  ['https://bank.example.com@example.org/', 'https://example.org/'],
  ['https://name:secret@example.org/', 'https://example.org/'],
  ['https://example.org\\@bank.example.com', 'https://example.org/@bank.example.com'],
  ['https:/example.com', 'https://example.com/'],
  ['https//example.com', 'https://example.com/'],
  ['https:\\\\example.com', 'https://example.com/'],
  ['https:// example.com', 'https://example.com/'],
  ['ｈｔｔｐｓ：／／example.com', 'https://example.com/'],
  ['https://example.com/（a）', 'https://example.com/%EF%BC%88a%EF%BC%89'],
  ['<https://example.com/a>', 'https://example.com/a'],
  ['https://example.com/long\r\n  /path', 'https://example.com/long/path'],
];

const QUERIES = [
  'weather',
  'site:example.com',
  'site:example.com cats',
  'before:2020',
  '"example.com"',
  'error: no input',
  'http: what is it',
  'array.length',
  'main.js:42',
  '3.14',
  '1.2.3',
  '2026',
  '12:30',
  '12:30/13:00',
  '24/7',
  '999.1.1.1',
  'hello.',
  '.com',
  'wait...no',
  'name@example.com',
  'c++ & c#',
  'example.com down today',
  'example.com? is it down',
  'example.com:99999',
  'https://',
  'https://example.com by name@example.org',
  'https://evil.c℀.example.com',
  'javascript:alert(1)',
  'file:///etc/hosts',
  'data:text/html,example.com',
  'about:blank',
  'ftp://example.com/',
  'mailto:name@example.com',
  'intent://example.com/#Intent;end',
  'com.example.app://open',
  'می\u200cخواهم',
  '👩\u200d🚀',
];

const addressFragment = fc.constantFrom(
  ...['http', 'https', 'javascript', 'file', '://', ':', '/', '\\', '@', '.', '?', '#', '%', '%2f'],
  ...['example', '.com', 'xn--', '[', ']', '::1', '80', 'ü', '。', '℀', ' ', '\n', '\ud800'],
);
const anyInput = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: addressFragment }),
  fc.string({ unit: addressFragment }).map((text) => `https://${text}`),
  fc.webUrl({ withQueryParameters: true, withFragments: true }),
);

describe.each([
  ["the phone's URL class", PhoneURL],
  ['the standard URL class', StandardURL],
])('parseAddressInput with %s', (_name, urlClass) => {
  const originalUrlClass = globalThis.URL;
  beforeAll(() => void Object.assign(globalThis, { URL: urlClass }));
  afterAll(() => void Object.assign(globalThis, { URL: originalUrlClass }));

  it.each(['', '   ', '\n\t', '\u200b\u200d\ufeff'])('reads %j as empty', (input) => {
    expect(parseAddressInput(input)).toEqual({ type: 'empty' });
  });

  it.each(ADDRESSES_WITHOUT_SCHEME)('infers HTTPS for %j', (input, url) => {
    expect(parseAddressInput(input)).toEqual({ type: 'url', url, isSchemeInferred: true });
  });

  it.each(ADDRESSES_WITH_SCHEME)('keeps the scheme of %j', (input, url) => {
    expect(parseAddressInput(input)).toEqual({ type: 'url', url, isSchemeInferred: false });
  });

  it.each(QUERIES)('searches for %j unchanged', (query) => {
    expect(parseAddressInput(query)).toEqual({ type: 'search', query });
  });

  it.each([
    [' rain tomorrow ', 'rain tomorrow'],
    ['\u200frain\r\ntomorrow\u200b', 'rain tomorrow'],
    ['Contact\nexample.com', 'Contact example.com'],
  ])('cleans the query %j', (input, query) => {
    expect(parseAddressInput(input)).toEqual({ type: 'search', query });
  });

  it('never throws, and returns only HTTP and HTTPS URLs with an ASCII host', () => {
    const property = fc.property(anyInput, (input) => {
      const address = parseAddressInput(input);
      return address.type !== 'url' || /^https?:\/\/[\w.:[\]-]+\//.test(address.url);
    });

    fc.assert(property, { seed: 1, numRuns: 3000 });
  });

  it('reads a URL that it returned as the same URL', () => {
    const property = fc.property(anyInput, (input) => {
      const address = parseAddressInput(input);
      fc.pre(address.type === 'url');
      expect(parseAddressInput(address.url)).toMatchObject({ url: address.url });
    });

    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});
