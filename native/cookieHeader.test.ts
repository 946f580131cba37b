import type { SessionCookie } from '@/modules/web-session';

import { buildCookieHeader } from './cookieHeader';

const EPOCH_MS = 1000;

const COOKIE: SessionCookie = {
  name: 'id',
  value: '1',
  domain: 'shop.test',
  path: '/',
  isSecure: false,
  expiresAt: null,
};

it.each<[Partial<SessionCookie>, string]>([
  [{}, 'https://shop.test'],
  [{}, 'http://shop.test:8080/file'],
  [{ domain: 'Shop.TEST' }, 'https://shop.test/'],
  [{ domain: '.shop.test' }, 'https://shop.test/'],
  [{ domain: '.shop.test' }, 'https://files.eu.shop.test/'],
  [{ path: '/account' }, 'https://shop.test/account?page=2'],
  [{ path: '/account' }, 'https://shop.test/account/invoice.pdf'],
  [{ path: '/account/' }, 'https://shop.test/account/invoice.pdf'],
  [{ isSecure: true }, 'https://shop.test/'],
  [{ expiresAt: EPOCH_MS + 1 }, 'https://shop.test/'],
])('sends a cookie with %j to %s', (attributes, url) => {
  expect(buildCookieHeader([{ ...COOKIE, ...attributes }], url, EPOCH_MS)).toBe('id=1');
});

it.each<[Partial<SessionCookie>, string]>([
  [{}, 'https://other.test/'],
  [{}, 'https://files.shop.test/'],
  [{}, 'https://shop.test@other.test/'],
  [{ domain: '.shop.test' }, 'https://workshop.test/'],
  [{ domain: '.shop.test' }, 'https://shop.test.other.test/'],
  [{ path: '/account' }, 'https://shop.test/'],
  [{ path: '/account' }, 'https://shop.test/accounting'],
  [{ path: '/account' }, 'https://shop.test/Account'],
  [{ path: '/account/' }, 'https://shop.test/account'],
  [{ isSecure: true }, 'http://shop.test/'],
  [{ expiresAt: EPOCH_MS }, 'https://shop.test/'],
])('does not send a cookie with %j to %s', (attributes, url) => {
  expect(buildCookieHeader([{ ...COOKIE, ...attributes }], url, EPOCH_MS)).toBeNull();
});

it('lists a cookie with a longer path first', () => {
  const cookies = [COOKIE, { ...COOKIE, value: '2', path: '/account' }];

  expect(buildCookieHeader(cookies, 'https://shop.test/account', EPOCH_MS)).toBe('id=2; id=1');
});
