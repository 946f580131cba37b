import { readFileSync } from 'node:fs';
import type { IncomingMessage, RequestListener, ServerResponse } from 'node:http';
import path from 'node:path';
import { TLSSocket } from 'node:tls';

interface Exchange {
  request: IncomingMessage;
  response: ServerResponse;
  url: URL;
}

export type Route = (exchange: Exchange) => unknown;

export function getRequestUrl({ socket, headers, url = '/' }: IncomingMessage): URL {
  return new URL(`${socket instanceof TLSSocket ? 'https' : 'http'}://${headers.host}${url}`);
}

export function hasCookie({ headers }: IncomingMessage, cookie: string): boolean {
  return headers.cookie?.split('; ').includes(cookie) ?? false;
}

export function readAsset(fileName: string): Buffer {
  return readFileSync(path.join(__dirname, 'assets', fileName));
}

export function escapeHtml(text: string): string {
  return text.replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Renders a list of links from `urlsByLabel`. */
export function renderLinks(urlsByLabel: Record<string, string>): string {
  const links = Object.entries(urlsByLabel).map(([label, url]) => `<a href="${url}">${label}</a>`);
  return `<nav>${links.join('')}</nav>`;
}

export function serveContent(mimeType: string, content: string | Buffer): Route {
  return ({ response }) => response.setHeader('Content-Type', mimeType).end(content);
}

export function servePage(title: string, bodyHtml: string): Route {
  return serveContent(
    'text/html; charset=utf-8',
    `<!doctype html>
    <html lang="en">
      <meta name="viewport" content="width=device-width, initial-scale=1">
      <link rel="icon" href="data:,">
      <title>${title}</title>
      <style>${readAsset('site.css')}</style>
      <h1>${title}</h1>
      ${bodyHtml}
    </html>`,
  );
}

export function serveRedirect(location: string): Route {
  return ({ response }) => response.writeHead(302, { Location: location }).end();
}

export function createSite(routesByPath: Record<string, Route>): RequestListener {
  return async (request, response) => {
    const url = getRequestUrl(request);
    const route = routesByPath[url.pathname];
    response.statusCode = route ? 200 : 404;
    response.setHeader('Cache-Control', 'no-store');
    try {
      await (route ?? servePage('Not found', renderLinks({ Home: '/' })))({
        request,
        response,
        url,
      });
    } catch {
      // The request body was malformed, or the client closed the connection.
      response.destroy();
    }
  };
}
