import { createServer } from 'node:http';
import { createInterface } from 'node:readline';

import { startEngine } from './chromium/startEngine';
import { closeServer, listenOnLoopback } from './loopbackServer';
import { startFixtureSites } from './sites/startFixtureSites';
import { spawnExpo } from './spawnExpo';

const DEFAULT_PORT = 8081;

async function findBundlerPort(): Promise<number> {
  const server = createServer();
  const port = await listenOnLoopback(server, DEFAULT_PORT, 'localhost').catch(() =>
    listenOnLoopback(server, 0, 'localhost'),
  );
  await closeServer(server);
  return port;
}

async function startDevServers() {
  const sites = await startFixtureSites();
  const port = await findBundlerPort();
  const previewOrigin = `http://localhost:${port}`;
  const engine = await startEngine({ sites, previewOrigin, isOffline: false, pixelRatio: 2 });

  const bundler = spawnExpo('start', ['--web', '--localhost', '--port', String(port)], {
    EXPO_PUBLIC_ENGINE_URL: engine.url,
  });
  createInterface(bundler.stdout).on('line', (line) => {
    const isReadyLine = line.includes('Waiting on');
    console.log(isReadyLine ? `\nBlanko preview: ${previewOrigin} (Ctrl-C stops it)\n` : line);
  });

  // The servers end with this process, and Playwright ends Chromium in its own exit handler.
  process.on('exit', () => bundler.kill());
  bundler.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit(0));
}

startDevServers().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
