import { httpHostAllowed } from '@/lib/session/sessionSlice';
import { launchUnlockedApp, type TestApp } from '@/test/launchApp';
import {
  acceptPrompt,
  FILE_URL,
  getNotice,
  listNames,
  openPrompt,
} from '@/test/vault/vaultActions';

import { cancelDownload } from './downloadPrompt';
import { selectDownloadPrompt } from './downloadsSlice';
import { MAX_REDIRECT_COUNT } from './followRedirects';

const HTTP_URL = 'http://files.test/report.pdf';

let app: TestApp;

beforeEach(async () => {
  app = await launchUnlockedApp();
  serveFile(HTTP_URL);
});

const getPrompt = () => selectDownloadPrompt(app.store.getState());
const getRequestedUrls = () => app.services.downloadClient.requests.map(({ url }) => url);

function serveFile(url: string) {
  app.services.downloadClient.responses.set(url, { body: '%PDF' });
}

function serveRedirect(url: string, location: string, status = 302) {
  app.services.downloadClient.responses.set(url, { status, headers: { location } });
}

it.each([301, 302, 303, 307, 308])(
  'sends a new request in the session after %i',
  async (status) => {
    const sessionId = app.store.getState().session.id;
    serveRedirect(FILE_URL, 'https://cdn.test/a.pdf', status);

    await openPrompt(app);

    expect(app.services.downloadClient.requests).toEqual([
      { sessionId, url: FILE_URL },
      { sessionId, url: 'https://cdn.test/a.pdf' },
    ]);
  },
);

describe('a redirect to another host', () => {
  beforeEach(async () => {
    serveRedirect(FILE_URL, '//cdn.test/a.pdf');
    serveFile('https://cdn.test/a.pdf');
    await openPrompt(app);
  });

  it('shows the host and name of the last hop', () => {
    expect(getPrompt()).toMatchObject({ host: 'cdn.test', file: { displayName: 'a.pdf' } });
  });

  it('keeps only the connection of the last hop', () => {
    expect(app.services.downloadClient.openConnections.size).toBe(1);
  });
});

it('follows a Location header in raw UTF-8', async () => {
  serveRedirect(FILE_URL, Buffer.from('/é.pdf').toString('latin1'));

  await openPrompt(app);

  expect(getRequestedUrls()).toEqual([FILE_URL, 'https://files.test/%C3%A9.pdf']);
});

it('ends a redirect loop', async () => {
  serveRedirect(FILE_URL, FILE_URL);

  await openPrompt(app);

  expect(getNotice(app)).toEqual({ type: 'downloadRefused' });
  expect(getRequestedUrls()).toHaveLength(MAX_REDIRECT_COUNT + 1);
});

it.each([
  ['file:///vault/index.1', 'downloadUnsupported'],
  ['intent://open', 'downloadUnsupported'],
  ['https://', 'downloadRefused'],
  ['', 'downloadRefused'],
])('does not follow a redirect to "%s"', async (location, type) => {
  serveRedirect(FILE_URL, location);

  await openPrompt(app);

  expect(getNotice(app)).toEqual({ type });
  expect(getRequestedUrls()).toEqual([FILE_URL]);
});

it('upgrades an HTTP URL', async () => {
  serveFile(FILE_URL);

  await openPrompt(app, HTTP_URL);

  expect(getRequestedUrls()).toEqual([FILE_URL]);
  expect(getPrompt()?.status).toBe('ready');
});

it('uses plain HTTP for an allowed host', async () => {
  app.store.dispatch(httpHostAllowed('files.test'));

  await openPrompt(app, HTTP_URL);

  expect(getRequestedUrls()).toEqual([HTTP_URL]);
});

it('does not offer HTTP after an invalid certificate', async () => {
  app.services.downloadClient.responses.set(FILE_URL, 'certificate');

  await openPrompt(app, HTTP_URL);

  expect(getNotice(app)).toEqual({ type: 'downloadCertificateInvalid' });
});

describe.each([
  ['has no HTTPS', () => undefined],
  ['redirects from HTTPS to HTTP', () => serveRedirect(FILE_URL, HTTP_URL)],
])('a redirect to a host that %s', (_behaviour, configureHost) => {
  beforeEach(async () => {
    configureHost();
    serveRedirect('https://shop.test/receipt', HTTP_URL);
    await openPrompt(app, 'https://shop.test/receipt');
  });

  it('shows the warning before any plain HTTP request', () => {
    expect(getPrompt()).toMatchObject({ status: 'httpWarning', host: 'files.test' });
    expect(getRequestedUrls()).not.toContain(HTTP_URL);
  });

  it('allows the host after "Continue once"', async () => {
    await acceptPrompt(app);

    expect(app.store.getState().session.httpAllowedHosts).toEqual(['files.test']);
  });

  it('saves the file after "Continue once" and "Save to vault"', async () => {
    await acceptPrompt(app);
    await acceptPrompt(app);

    expect(await listNames(app)).toEqual(['report.pdf']);
  });

  it('allows nothing after Cancel', async () => {
    await app.store.dispatch(cancelDownload(getPrompt()?.id ?? ''));

    expect(app.store.getState().session.httpAllowedHosts).toEqual([]);
    expect(getRequestedUrls()).not.toContain(HTTP_URL);
  });
});
