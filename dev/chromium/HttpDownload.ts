import http, { type IncomingMessage } from 'node:http';
import https, { type RequestOptions } from 'node:https';

import type { Cookie } from 'playwright-core';

import type { NetworkFailure } from '@/lib/browser/webView';

import type { EngineFunctions } from '../engineProtocol';
import { isFixtureHost } from '../sites/fixtureHosts';
import type { FixtureSites } from '../sites/startFixtureSites';

export interface NetworkOptions {
  sites: FixtureSites;
  /** True makes every host but the fixture sites unresolvable. */
  isOffline: boolean;
}

function getFailureReason(error: unknown): NetworkFailure {
  const code = error instanceof Error && 'code' in error ? String(error.code) : '';
  if (/CERT|UNABLE_TO_VERIFY/.test(code)) return 'certificate';
  if (/ENOTFOUND|EAI_AGAIN|ENETUNREACH/.test(code)) return 'offline';
  if (/ECONN|ETIMEDOUT|EPROTO/.test(code)) return 'connection';
  return 'other';
}

/** One GET request, whose socket is read only as fast as `readChunk` is called. */
export class HttpDownload {
  private readonly abortController = new AbortController();
  private chunks: AsyncIterator<Buffer, undefined> | null = null;

  constructor(private readonly network: NetworkOptions) {}

  async sendRequest(url: URL, cookies: Cookie[]): ReturnType<EngineFunctions['startDownload']> {
    const { sites, isOffline } = this.network;
    const isFixture = isFixtureHost(url.host);
    if (isOffline && !isFixture) return { failure: 'offline' };

    const isHttps = url.protocol === 'https:';
    const cookie = cookies.map(({ name, value }) => `${name}=${value}`).join('; ');
    const options: RequestOptions = {
      signal: this.abortController.signal,
      agent: false,
      headers: { host: url.host, ...(cookie && { cookie }) },
      ...(isFixture && {
        hostname: '127.0.0.1',
        port: isHttps ? sites.httpsPort : sites.httpPort,
        ca: sites.certificate.cert,
      }),
    };
    try {
      const response = await new Promise<IncomingMessage>((resolve, reject) => {
        (isHttps ? https : http).get(url, options, resolve).on('error', reject);
      });
      this.chunks = response[Symbol.asyncIterator]();
      const headers = Object.entries(response.headers).map(([name, value]) => [
        name,
        String(value),
      ]);
      return { value: { status: response.statusCode ?? 0, headers: Object.fromEntries(headers) } };
    } catch (error) {
      return { failure: getFailureReason(error) };
    }
  }

  async readChunk(): ReturnType<EngineFunctions['readDownloadChunk']> {
    try {
      const chunk = await this.chunks?.next();
      return { value: chunk?.value?.toString('base64') ?? null };
    } catch (error) {
      return { failure: getFailureReason(error) };
    }
  }

  close(): void {
    this.abortController.abort();
  }
}
