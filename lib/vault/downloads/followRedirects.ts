import { decideNavigation, type Navigation } from '@/lib/browser/decideNavigation';
import type { NetworkFailure } from '@/lib/browser/webView';
import { throwIfAborted } from '@/lib/common/throwIfAborted';
import type { AppThunk } from '@/lib/store';

import { decodeHeaderBytes } from '../fileNames/headerEncodings';
import { NetworkError, type DownloadResponse } from '../vaultServices';
import { DownloadError } from './downloadError';
import type { DownloadContext } from './downloadSource';

export const MAX_REDIRECT_COUNT = 20;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];

type DownloadStep =
  | { type: 'request'; url: string; source: 'link' }
  | { type: 'failure'; url: string; reason: NetworkFailure };

/** Returns what the HTTPS policy allows after `step`, which can take the user's consent. */
function applyHttpsPolicy(
  step: DownloadStep,
  previous: Navigation | null,
  context: DownloadContext,
): AppThunk<Promise<Navigation>> {
  return async (dispatch, getState) => {
    const decision = decideNavigation(step, previous, getState().session.httpAllowedHosts);
    if (decision.type === 'block') throw new DownloadError('downloadUnsupported');
    if (decision.type !== 'error') return decision.navigation;

    const { type, url } = decision.error;
    if (type !== 'httpWarning' && step.type === 'failure') throw new NetworkError(step.reason);
    await context.confirmHttpHost(new URL(url).hostname);
    return dispatch(applyHttpsPolicy({ type: 'request', url, source: 'link' }, null, context));
  };
}

function getRedirectUrl({ headers }: DownloadResponse, baseUrl: string): string {
  const location = decodeHeaderBytes(headers.location ?? '');
  if (!location || !URL.canParse(location, baseUrl)) throw new DownloadError('downloadRefused');
  return new URL(location, baseUrl).href;
}

/** Sends one request for each hop, so each gets the HTTPS policy and its own host's cookies. */
export function followRedirects(
  firstUrl: string,
  context: DownloadContext,
): AppThunk<Promise<{ url: string; response: DownloadResponse }>> {
  return async (dispatch, getState, { downloadClient }) => {
    const { signal } = context;
    const sessionId = getState().session.id;
    let step: DownloadStep = { type: 'request', url: firstUrl, source: 'link' };
    let navigation: Navigation | null = null;

    for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount += 1) {
      navigation = await dispatch(applyHttpsPolicy(step, navigation, context));
      const url: string = navigation.url;
      throwIfAborted(signal);
      try {
        const response = await downloadClient.sendRequest({ sessionId, url, signal });
        if (!REDIRECT_STATUSES.includes(response.status)) return { url, response };
        response.close();
        step = { type: 'request', url: getRedirectUrl(response, url), source: 'link' };
      } catch (error) {
        if (!(error instanceof NetworkError)) throw error;
        step = { type: 'failure', url, reason: error.reason };
      }
    }
    throw new DownloadError('downloadRefused');
  };
}
