import type { SessionCookie } from '@/modules/web-session';

function isDomainMatch(hostname: string, cookieDomain: string): boolean {
  const domain = cookieDomain.toLowerCase();
  return domain.startsWith('.') ? `.${hostname}`.endsWith(domain) : hostname === domain;
}

function isPathMatch(requestPath: string, cookiePath: string): boolean {
  const directoryPath = cookiePath.endsWith('/') ? cookiePath : `${cookiePath}/`;
  return requestPath === cookiePath || requestPath.startsWith(directoryPath);
}

/** Selects and orders cookies as in RFC 6265, section 5.4. Returns null if none applies. */
export function buildCookieHeader(
  cookies: SessionCookie[],
  url: string,
  epochMs: number,
): string | null {
  const { hostname, pathname, protocol } = new URL(url);
  const pairs = cookies
    .filter((cookie) => isDomainMatch(hostname, cookie.domain))
    .filter((cookie) => isPathMatch(pathname, cookie.path))
    .filter((cookie) => !cookie.isSecure || protocol === 'https:')
    .filter((cookie) => cookie.expiresAt === null || cookie.expiresAt > epochMs)
    .sort((first, second) => second.path.length - first.path.length)
    .map(({ name, value }) => `${name}=${value}`);
  return pairs.length > 0 ? pairs.join('; ') : null;
}
