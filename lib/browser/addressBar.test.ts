import { getAddressIcon, getDisplayHost, type AddressIcon } from './addressBar';
import { createBlankTab, type Tab } from './tab';

describe('getDisplayHost', () => {
  it.each([
    ['https://example.com/path?query', '', 'example.com'],
    ['https://www.coast.example/', 'www.', 'coast.example'],
    ['https://a.b.example.co.uk/', 'a.b.', 'example.co.uk'],
    ['https://bank.com.example.org/', 'bank.com.', 'example.org'],
    ['https://bank.com.a-.example.org/', 'bank.com.a-.', 'example.org'],
    ['https://bank.com@example.org/', '', 'example.org'],
    ['https://docs.name.github.io/', 'docs.', 'name.github.io'],
    ['https://www.example.com./', 'www.', 'example.com.'],
    ['https://www.example.com:8443/', 'www.', 'example.com:8443'],
    ['https://www.bücher.de/', 'www.', 'xn--bcher-kva.de'],
    ['http://192.168.1.1:8080/', '', '192.168.1.1:8080'],
    ['https://[::1]:8080/', '', '[::1]:8080'],
    ['http://nas/', '', 'nas'],
  ])('splits the host of %s', (url, prefix, domain) => {
    expect(getDisplayHost(url)).toEqual({ prefix, domain });
  });

  it.each([null, '', 'about:blank'])('returns null for %j', (url) => {
    expect(getDisplayHost(url)).toBeNull();
  });
});

describe('getAddressIcon', () => {
  const url = 'https://a.test/';
  const page = { url, viewState: 'committed' } as const;

  it.each<[string, AddressIcon, Partial<Tab>]>([
    ['a blank tab', 'blank', {}],
    ['an HTTPS page', 'secure', page],
    ['an HTTP page', 'http', { ...page, url: 'http://a.test/' }],
    ['the HTTP warning', 'http', { error: { type: 'httpWarning', url: 'http://a.test/' } }],
    ['the certificate page', 'certificateError', { error: { type: 'certificate', url } }],
    ['a failed reload', 'neutral', { ...page, error: { type: 'noConnection', url } }],
    ['an uncommitted address', 'neutral', { ...page, typedUrl: 'https://b.test/' }],
  ])('marks %s as %s', (_name, expectedIcon, fields) => {
    expect(getAddressIcon({ ...createBlankTab('1', null), ...fields })).toBe(expectedIcon);
  });
});
