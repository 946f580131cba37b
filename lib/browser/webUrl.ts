// The subpath selects the package rather than Node's deprecated module of the same name.
import { toASCII } from 'punycode/punycode.js';

const MAX_HOSTNAME_LENGTH = 253;
const ASCII_HOSTNAME = /^([a-z0-9_.-]+|\[[0-9a-f:]+\])$/;

function parseUrl(text: string): URL | null {
  try {
    return new URL(text);
  } catch {
    return null;
  }
}

/** Returns an HTTP or HTTPS URL with a punycode host and no credentials, or null for other text. */
export function parseWebUrl(text: string): URL | null {
  const url = parseUrl(text);
  if (url?.protocol !== 'https:' && url?.protocol !== 'http:') return null;
  if (url.hostname.length > MAX_HOSTNAME_LENGTH) return null;

  // The phone's URL class leaves an international hostname in Unicode.
  const hostname = toASCII(url.hostname.normalize('NFKC').toLowerCase());
  if (!ASCII_HOSTNAME.test(hostname)) return null;
  url.hostname = hostname;
  url.username = '';
  url.password = '';
  // The setter ignores a hostname that is not valid.
  return url.hostname === hostname ? url : null;
}

export function isSameHost(firstUrl: string, secondUrl: string): boolean {
  const host = parseWebUrl(firstUrl)?.host;
  return host !== undefined && host === parseWebUrl(secondUrl)?.host;
}

export function removeFragment(url: string): string {
  return url.replace(/#.*/, '');
}
