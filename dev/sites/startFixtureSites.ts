import http, { type RequestListener } from 'node:http';
import https from 'node:https';
import { createSecureContext } from 'node:tls';

import { closeServer, listenOnLoopback } from '../loopbackServer';
import { handleArticleRequest } from './articleSite';
import { handleCookiesRequest, handleTrackerRequest } from './cookieSites';
import { createCertificate } from './createCertificate';
import { handleDeviceRequest } from './deviceSite';
import { handleDialogsRequest } from './dialogsSite';
import { handleFilesRequest, handleMirrorRequest } from './filesSite';
import { FIXTURE_HOSTS, type FixtureHost, isFixtureHost } from './fixtureHosts';
import { handleFormsRequest } from './forms';
import { createPlainSite, handleDowngradeRequest } from './httpSites';
import { handleLinksRequest } from './linksSite';
import { handleLoginRequest } from './loginSite';
import { handleMarkersRequest } from './markersSite';
import { getRequestUrl } from './routing';

/** Serves every fixture host from one HTTP and one HTTPS server, on free loopback ports. */
export async function startFixtureSites() {
  /** The URL of every request, in order of arrival. */
  const requestLog: string[] = [];
  const listeners: Record<FixtureHost, RequestListener> = {
    'coast.test': handleArticleRequest,
    'cookies.test': handleCookiesRequest,
    'device.test': handleDeviceRequest,
    'dialogs.test': handleDialogsRequest,
    'downgrade.test': handleDowngradeRequest,
    'expired.test': handleArticleRequest,
    'files.test': handleFilesRequest,
    'forms.test': handleFormsRequest,
    'frames.test': handleFormsRequest,
    'links.test': handleLinksRequest,
    'login.test': handleLoginRequest,
    'markers.test': handleMarkersRequest,
    'mirror.test': handleMirrorRequest,
    'plain.test': createPlainSite(requestLog),
    'tracker.test': handleTrackerRequest,
  };

  const handleRequest: RequestListener = (request, response) => {
    const { href, hostname } = getRequestUrl(request);
    requestLog.push(href);
    if (isFixtureHost(hostname)) listeners[hostname](request, response);
    else response.writeHead(404).end();
  };

  const certificate = await createCertificate(FIXTURE_HOSTS, 30);
  // Chromium skips every check for the trusted key, so the expired certificate has its own.
  const expiredContext = createSecureContext(await createCertificate(['expired.test'], -1));

  const httpServer = http.createServer(handleRequest);
  const httpsServer = https.createServer(
    {
      ...certificate,
      SNICallback(host, selectContext) {
        if (host === 'plain.test') selectContext(new Error('plain.test has no HTTPS'));
        else selectContext(null, host === 'expired.test' ? expiredContext : undefined);
      },
    },
    handleRequest,
  );

  return {
    httpPort: await listenOnLoopback(httpServer),
    httpsPort: await listenOnLoopback(httpsServer),
    certificate,
    requestLog,
    stopSites: () => Promise.all([closeServer(httpServer), closeServer(httpsServer)]),
  };
}

export type FixtureSites = Awaited<ReturnType<typeof startFixtureSites>>;
