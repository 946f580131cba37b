import { parse as parseHostname } from 'tldts';

import { getDisplayUrl, getTabContent, type Tab } from './tab';
import { parseWebUrl } from './webUrl';

export interface DisplayHost {
  /** The subdomains with their final dot, such as `www.`. */
  prefix: string;
  /** The registrable domain or the IP address, with the port unless it is the default. */
  domain: string;
}

export type AddressIcon = 'blank' | 'secure' | 'http' | 'certificateError' | 'neutral';

/** Splits the punycode host of `url`. Returns null if `url` is not an HTTP or HTTPS URL. */
export function getDisplayHost(url: string | null): DisplayHost | null {
  const parsedUrl = url === null ? null : parseWebUrl(url);
  if (!parsedUrl) return null;
  const { subdomain } = parseHostname(parsedUrl.hostname, {
    // Makes the owner of `name.github.io` part of the domain.
    allowPrivateDomains: true,
    // Engines load names that the DNS rules forbid, such as a label that ends with a hyphen.
    validateHostname: false,
  });
  const prefix = subdomain ? `${subdomain}.` : '';
  return { prefix, domain: parsedUrl.host.slice(prefix.length) };
}

export function getAddressIcon(tab: Tab): AddressIcon {
  const url = getDisplayUrl(tab);
  if (url === null) return 'blank';
  if (tab.error?.type === 'certificate') return 'certificateError';
  if (url.startsWith('http:')) return 'http';
  return getTabContent(tab) === 'page' && url === tab.url ? 'secure' : 'neutral';
}
