import { createServer, type RequestListener } from 'node:http';
import path from 'node:path';

import type { Page } from 'playwright-core';
import sirv from 'sirv';
import { WebSocketServer } from 'ws';

import { PDFJS_PATH } from '../engineProtocol';
import { closeServer, listenOnLoopback } from '../loopbackServer';
import { FIXTURE_HOSTS } from '../sites/fixtureHosts';
import { closePopups } from './closePopups';
import { EngineConnection, type EngineOptions } from './EngineConnection';
import { launchChromium } from './launchChromium';

function getChromiumArguments({ sites, isOffline, pixelRatio }: EngineOptions): string[] {
  const resolverRules = FIXTURE_HOSTS.flatMap((host) => [
    `MAP ${host}:80 127.0.0.1:${sites.httpPort}`,
    `MAP ${host}:443 127.0.0.1:${sites.httpsPort}`,
  ]);
  if (isOffline) resolverRules.push('MAP * ~NOTFOUND');
  return [
    `--host-resolver-rules=${resolverRules.join(',')}`,
    ...(isOffline ? ['--no-proxy-server'] : []),
    `--ignore-certificate-errors-spki-list=${sites.certificate.publicKeyHash}`,
    // Screencast frames follow this factor, and ignore the emulated one.
    `--force-device-scale-factor=${pixelRatio}`,
    // As in Android's WebView, a page's frames share one process, so one CDP session reaches all.
    '--disable-site-isolation-trials',
    // Otherwise Chromium's own warning, which a WebView lacks, replaces a form post to this host.
    '--unsafely-treat-insecure-origin-as-secure=http://plain.test',
    '--disable-auto-reload',
    '--test-third-party-cookie-phaseout',
    '--deny-permission-prompts',
    // Without a camera and a microphone, a request would fail before it is denied.
    '--use-fake-device-for-media-stream',
  ];
}

interface ServerOptions {
  /** The origin that may connect. The default is the origin of the engine's own server. */
  previewOrigin?: string;
  handlePageRequest?: RequestListener;
}

/** Starts the Chromium that stands in for the phone's web engine, and its WebSocket server. */
export async function startEngine(options: EngineOptions & ServerOptions) {
  const browser = await launchChromium(getChromiumArguments(options));
  await closePopups(browser);
  const servePdfjs = sirv(path.dirname(require.resolve('pdfjs-dist')));
  const server = createServer((request, response) => {
    if (options.handlePageRequest && !request.url?.startsWith(PDFJS_PATH)) {
      options.handlePageRequest(request, response);
    } else {
      request.url = request.url?.replace(PDFJS_PATH, '');
      servePdfjs(request, response.setHeader('Access-Control-Allow-Origin', '*'));
    }
  });
  const url = `http://127.0.0.1:${await listenOnLoopback(server)}`;

  const pagesByViewId = new Map<string, Promise<Page>>();
  const socketServer = new WebSocketServer({
    server,
    // Any site that the developer visits can open a WebSocket to a loopback port.
    verifyClient: ({ origin }: { origin: string }) => origin === (options.previewOrigin ?? url),
  });
  socketServer.on(
    'connection',
    (socket) => new EngineConnection(socket, browser, options, pagesByViewId),
  );

  async function stopEngine() {
    socketServer.clients.forEach((socket) => socket.terminate());
    await Promise.all([closeServer(server), browser.close()]);
  }

  return { url, browser, pagesByViewId, stopEngine };
}
