import WebSession from '@/modules/web-session';

import { webDataStore } from './webDataStore';

jest.mock('@/modules/web-session', () => ({
  configureSession: jest.fn(),
  destroyViews: jest.fn(),
  clearAll: jest.fn(),
}));

it('configures native code before it returns', () => {
  const configuration = {
    sessionId: 'a1',
    timeoutMs: 30_000,
    hasCopiedContent: true,
    httpAllowedHosts: ['plain.test'],
  };
  webDataStore.configureSession(configuration);
  expect(WebSession.configureSession).toHaveBeenCalledWith(configuration);
});

describe.each(['destroyViews', 'clearAll'] as const)('%s', (method) => {
  it('names the ended session', async () => {
    await webDataStore[method]('a1');
    expect(WebSession[method]).toHaveBeenCalledWith('a1');
  });

  it('rejects if native code fails', async () => {
    jest.mocked(WebSession[method]).mockRejectedValueOnce(new Error('native failure'));
    await expect(webDataStore[method]('a1')).rejects.toThrow('native failure');
  });
});
