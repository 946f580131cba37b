import { Platform } from 'react-native';

import { NetworkError } from '@/lib/vault/vaultServices';
import DownloadStreamModule from '@/modules/download-stream';

import { downloadClient } from './downloadClient';

jest.mock('@/modules/download-stream', () => ({
  closeRequest: jest.fn(),
  createRequest: jest.fn(),
  readChunk: jest.fn(),
  sendRequest: jest.fn(),
}));

jest.mock('@/modules/web-session', () => {
  const cookie = { name: 'id', value: '1', domain: 'shop.test', path: '/', expiresAt: null };
  const cookieFunctions = jest.requireActual('react-native').Platform.select({
    android: {
      getCookieHeader: async (sessionId: string, url: string) =>
        sessionId === 'session' && url.startsWith('https://shop.test/') ? 'id=1' : null,
    },
    ios: { getCookies: async (sessionId: string) => (sessionId === 'session' ? [cookie] : []) },
  });
  return { ...cookieFunctions, getUserAgent: async () => 'WebView/1.0' };
});

const nativeModule = jest.mocked(DownloadStreamModule);
let abortController: AbortController;

function sendRequest(url = 'https://shop.test/file.pdf') {
  return downloadClient.sendRequest({ sessionId: 'session', url, signal: abortController.signal });
}

function getLastRequest() {
  const [requestId, url, headers] = nativeModule.createRequest.mock.lastCall ?? [];
  return { requestId, url, headers };
}

beforeEach(() => {
  jest.resetAllMocks();
  abortController = new AbortController();
  nativeModule.sendRequest.mockResolvedValue({ status: 200, headers: {} });
});

it("sends the session's cookies and the web view's user agent", async () => {
  await sendRequest();

  expect(getLastRequest().headers).toEqual({
    Accept: '*/*',
    'Accept-Encoding': 'identity',
    Cookie: 'id=1',
    'User-Agent': 'WebView/1.0',
  });
});

it('sends no Cookie header to a host that has no cookies', async () => {
  await sendRequest('https://other.test/file.pdf');

  expect(getLastRequest().headers).not.toHaveProperty('Cookie');
});

it.each([
  ['https://shop.test:8443/a%20b?c=d+e&f=%2F', 'https://shop.test:8443/a%20b?c=d+e&f=%2F'],
  ['https://shop.test/a%20b?id[]=1|2', 'https://shop.test/a%20b?id%5B%5D=1%7C2'],
  ['https://shop.test/100%.pdf', 'https://shop.test/100%25.pdf'],
  ['https://[2001:db8::1]/[1].pdf', 'https://[2001:db8::1]/%5B1%5D.pdf'],
])('requests %s unchanged on Android and as %s on iOS', async (url, escapedUrl) => {
  await sendRequest(url);

  expect(getLastRequest().url).toBe(Platform.OS === 'ios' ? escapedUrl : url);
});

it('returns a redirect to the caller', async () => {
  const head = { status: 302, headers: { location: 'https://other.test/' } };
  nativeModule.sendRequest.mockResolvedValue(head);

  expect(await sendRequest()).toMatchObject(head);
});

it.each([
  [{}, '10'],
  [{ 'content-encoding': 'Identity' }, '10'],
  [{ 'content-encoding': 'gzip' }, undefined],
])('with headers %j, reports the length %s', async (encodingHeader, expectedLength) => {
  const headers = { 'content-length': '10', ...encodingHeader };
  nativeModule.sendRequest.mockResolvedValue({ status: 200, headers });

  expect((await sendRequest()).headers['content-length']).toBe(expectedLength);
});

it('reads one native chunk for each readChunk call', async () => {
  nativeModule.readChunk.mockResolvedValue(Uint8Array.of(1));
  const response = await sendRequest();

  expect(await response.readChunk()).toEqual(Uint8Array.of(1));
  expect(nativeModule.readChunk.mock.calls).toEqual([[getLastRequest().requestId]]);
});

it.each([
  ['certificate', 'certificate'],
  ['connection', 'connection'],
  ['offline', 'offline'],
  ['ERR_UNEXPECTED', 'other'],
] as const)('maps the native code %s to the reason %s', async (code, expectedReason) => {
  nativeModule.sendRequest.mockRejectedValue(Object.assign(new Error('Failed'), { code }));

  await expect(sendRequest()).rejects.toStrictEqual(new NetworkError(expectedReason));
});

it('closes a request whose connection drops', async () => {
  nativeModule.readChunk.mockRejectedValue({ code: 'connection' });
  const response = await sendRequest();

  await expect(response.readChunk()).rejects.toStrictEqual(new NetworkError('connection'));

  expect(nativeModule.closeRequest).toHaveBeenCalledWith(getLastRequest().requestId);
});

it('closes only the request whose response is closed', async () => {
  const response = await sendRequest();
  const { requestId } = getLastRequest();
  await sendRequest();

  response.close();

  expect(nativeModule.closeRequest.mock.calls).toEqual([[requestId]]);
  expect(getLastRequest().requestId).not.toBe(requestId);
});

it('closes the request when the signal aborts', async () => {
  await sendRequest();

  abortController.abort();

  expect(nativeModule.closeRequest).toHaveBeenCalledWith(getLastRequest().requestId);
});

it('sends nothing if the signal aborts while the cookies are read', async () => {
  const response = sendRequest();

  abortController.abort();

  await expect(response).rejects.toBeInstanceOf(NetworkError);
  expect(nativeModule.createRequest).not.toHaveBeenCalled();
});
