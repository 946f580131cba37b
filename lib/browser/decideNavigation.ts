import { isSameHost, parseWebUrl, removeFragment } from './webUrl';
import type { LoadFailure } from './webView';

/** An upgrade starts a new load, so the engine's own redirect limit does not end a chain of them. */
export const MAX_UPGRADE_COUNT = 10;

/** `link` is any other request: a redirect, a script's navigation, a popup or a download. */
export type NavigationSource = 'typed' | 'typedWithoutScheme' | 'tappedLink' | 'link';

export type NavigationStep =
  | { type: 'request'; url: string; source: NavigationSource }
  | { type: 'failure'; url: string; reason: LoadFailure };

/** What the policy remembers between a request and its redirects or its failure. */
export interface Navigation {
  url: string;
  /** True if the app chose HTTPS for `url`, so the host may not support it. */
  isHttpsAssumed: boolean;
  upgradedUrls: string[];
}

export interface NavigationError {
  type: 'httpWarning' | 'certificate' | 'noConnection';
  url: string;
}

export type NavigationDecision =
  /** Send the request as it is. */
  | { type: 'allow'; navigation: Navigation }
  /** Request `navigation.url` instead: the same address with the other scheme. */
  | { type: 'rewrite'; navigation: Navigation }
  | { type: 'error'; error: NavigationError }
  /** The URL is neither HTTP nor HTTPS. */
  | { type: 'block' };

export function isUrlAllowed(url: URL, httpAllowedHosts: readonly string[]): boolean {
  return url.protocol === 'https:' || httpAllowedHosts.includes(url.hostname);
}

function replaceScheme(url: string, scheme: 'http' | 'https'): string {
  return url.replace(/^https?/, scheme);
}

function createError(type: NavigationError['type'], url: string): NavigationDecision {
  return { type: 'error', error: { type, url } };
}

function decideUpgrade(
  httpUrl: string,
  source: 'tappedLink' | 'link',
  previous: Navigation | null,
): NavigationDecision {
  const url = replaceScheme(httpUrl, 'https');
  const isSameUrl = (otherUrl: string) => removeFragment(otherUrl) === removeFragment(url);
  const upgradedUrls = previous?.upgradedUrls ?? [];
  const upgradeCount = upgradedUrls.filter(isSameUrl).length;
  // A double tap repeats a request, just as a redirect from HTTPS back to HTTP does.
  const wasAttempted =
    source === 'tappedLink'
      ? upgradeCount >= 2
      : upgradeCount >= 1 || (previous !== null && isSameUrl(previous.url));
  if (wasAttempted || upgradedUrls.length >= MAX_UPGRADE_COUNT) {
    return createError('httpWarning', httpUrl);
  }
  return {
    type: 'rewrite',
    navigation: { url, isHttpsAssumed: true, upgradedUrls: [...upgradedUrls, url] },
  };
}

/**
 * The HTTPS policy for pages and downloads. `previous` is the `navigation` of the decision that
 * led to `step`, or null if `step` is a new request by the user.
 */
export function decideNavigation(
  step: NavigationStep,
  previous: Navigation | null,
  httpAllowedHosts: readonly string[],
): NavigationDecision {
  const parsedUrl = parseWebUrl(step.url);
  if (!parsedUrl) return { type: 'block' };
  const url = parsedUrl.href;
  const upgradedUrls = previous?.upgradedUrls ?? [];
  const wasHttpsAssumed = previous?.isHttpsAssumed === true && isSameHost(previous.url, url);

  if (step.type === 'request') {
    if (isUrlAllowed(parsedUrl, httpAllowedHosts)) {
      const isHttpsAssumed =
        parsedUrl.protocol === 'https:' &&
        (wasHttpsAssumed || step.source === 'typedWithoutScheme');
      return { type: 'allow', navigation: { url, isHttpsAssumed, upgradedUrls } };
    }
    return step.source === 'link' || step.source === 'tappedLink'
      ? decideUpgrade(url, step.source, previous)
      : createError('httpWarning', url);
  }

  if (step.reason === 'certificate') return createError('certificate', url);
  if (step.reason === 'httpBlocked') return createError('httpWarning', url);
  if (step.reason !== 'connection' || !wasHttpsAssumed) return createError('noConnection', url);

  const httpUrl = replaceScheme(url, 'http');
  return httpAllowedHosts.includes(parsedUrl.hostname)
    ? { type: 'rewrite', navigation: { url: httpUrl, isHttpsAssumed: false, upgradedUrls } }
    : createError('httpWarning', httpUrl);
}
