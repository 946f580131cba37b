import type { IncomingMessage, ServerResponse } from 'node:http';

import { bundleScript } from '@/scripts/generate/bundleScript';

import { FORM_PAGES, type FormPage } from './pages';

const REACT_FORM_PATH = 'dev/sites/forms/reactForm.jsx';

const INDEX_PAGE: FormPage = {
  title: 'Forms',
  renderBody: () =>
    Object.entries(FORM_PAGES)
      .map(([pathname, { title }]) => `<p><a href="${pathname}">${title}</a></p>`)
      .join(''),
};

function renderPage({ title, renderBody }: FormPage, host: string): string {
  const otherHostname = host.startsWith('frames.test') ? 'forms.test' : 'frames.test';
  const [portSuffix = ''] = /:\d+$/.exec(host) ?? [];
  return `<!doctype html>
    <html lang="en">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${title}</title>
    <body style="margin: 20px; font: 16px/1.5 system-ui, sans-serif">
    <h1>${title}</h1>
    ${renderBody(`//${otherHostname}${portSuffix}`)}`;
}

/** Serves forms.test and frames.test. `/submit` echoes the request body. */
export function handleFormsRequest(request: IncomingMessage, response: ServerResponse): void {
  const [pathname = '/'] = request.url?.split('?') ?? [];
  const page = pathname === '/' ? INDEX_PAGE : FORM_PAGES[pathname];
  const writeHead = (mimeType: string) =>
    response.writeHead(200, { 'content-type': `${mimeType}; charset=utf-8` });

  if (page) {
    writeHead('text/html').end(renderPage(page, request.headers.host ?? ''));
  } else if (pathname === '/submit') {
    request.pipe(writeHead('text/plain'));
  } else if (pathname === '/reactForm.js') {
    writeHead('text/javascript').end(bundleScript(REACT_FORM_PATH));
  } else {
    response.writeHead(404).end();
  }
}
