import { pipeline } from 'node:stream/promises';
import { setTimeout } from 'node:timers/promises';

import { createTicketsPdf, PACKING_LIST_TEXT } from './fixtureFiles';
import {
  createSite,
  hasCookie,
  readAsset,
  renderLinks,
  type Route,
  serveContent,
  servePage,
  serveRedirect,
} from './routing';

const ACCOUNT_COOKIE = 'account=open';
const STREAM_CHUNK = Buffer.alloc(100_000, 'tide ');
const STREAM_CHUNK_COUNT = 200;

const serveIndex = servePage(
  'Your files',
  `${renderLinks({
    'Train tickets (PDF)': '/train-tickets.pdf',
    'Picture (PNG)': '/coast.png',
    'Packing list (text)': '/packing-list.txt',
    'Timetables (zip)': '/timetables.zip',
    'PDF behind a cookie': '/account/statement.pdf',
    'PDF on a second host': '/account/receipt.pdf',
  })}
  <h2>Made by the page</h2>
  <nav>
    <button onclick="downloadBlob()">5 MB blob</button>
    <a download="note.txt" href="data:text/plain,Platform%202">Data link</a>
  </nav>
  <h2>Awkward</h2>
  ${renderLinks({
    'No Content-Length': '/unknown-size.bin',
    'Slow download': '/slow.bin',
    'Dropped connection': '/dropped.bin',
    'Error status': '/error.pdf',
    'Sign-in page instead of the file': '/expired-link.pdf',
    'Redirect to HTTP': '/insecure.pdf',
  })}
  <script>
    function downloadBlob() {
      const link = document.createElement('a');
      link.download = 'ticket.pdf';
      link.href = URL.createObjectURL(new Blob(['%PDF-'.repeat(1e6)], { type: 'application/pdf' }));
      link.click();
      URL.revokeObjectURL(link.href);
    }
  </script>`,
);

const serveTickets: Route = async (exchange) =>
  serveContent('application/pdf', await createTicketsPdf())(exchange);

const serveForbidden: Route = ({ response }) => response.writeHead(403).end('Forbidden');

function serveAttachment(mimeType: string, content: string | Buffer): Route {
  return (exchange) => {
    exchange.response.setHeader('Content-Disposition', 'attachment');
    return serveContent(mimeType, content)(exchange);
  };
}

/** Like a single-use link: the engine's navigation gets the PDF, and the app's request gets `route`. */
function serveAfterNavigation(route: Route): Route {
  return (exchange) =>
    exchange.request.headers['sec-fetch-mode'] === 'navigate'
      ? serveTickets(exchange)
      : route(exchange);
}

/** Serves 20 MB with no Content-Length, and calls `beforeChunk` ahead of each 100 kB. */
function serveStream(beforeChunk?: (chunkIndex: number) => unknown): Route {
  async function* generateChunks() {
    for (let chunkIndex = 0; chunkIndex < STREAM_CHUNK_COUNT; chunkIndex += 1) {
      await beforeChunk?.(chunkIndex);
      yield STREAM_CHUNK;
    }
  }
  return ({ response }) =>
    pipeline(generateChunks, response.setHeader('Content-Type', 'application/octet-stream'));
}

export const handleFilesRequest = createSite({
  '/': (exchange) => {
    exchange.response.setHeader('Set-Cookie', `${ACCOUNT_COOKIE}; Secure; HttpOnly; Path=/account`);
    return serveIndex(exchange);
  },
  '/train-tickets.pdf': serveTickets,
  '/coast.png': serveAttachment('image/png', readAsset('coast.png')),
  '/packing-list.txt': serveAttachment('text/plain; charset=utf-8', PACKING_LIST_TEXT),
  '/timetables.zip': serveContent('application/zip', readAsset('timetables.zip')),
  '/account/statement.pdf': (exchange) =>
    hasCookie(exchange.request, ACCOUNT_COOKIE) ? serveTickets(exchange) : serveForbidden(exchange),
  '/account/receipt.pdf': serveRedirect('https://mirror.test/receipt.pdf'),
  '/unknown-size.bin': serveStream(),
  '/slow.bin': (exchange) => {
    exchange.response.setHeader('Content-Length', STREAM_CHUNK.length * STREAM_CHUNK_COUNT);
    return serveStream(() => setTimeout(150))(exchange);
  },
  '/dropped.bin': serveStream((chunkIndex) => {
    if (chunkIndex === STREAM_CHUNK_COUNT - 1) throw new Error('The fixture drops the connection');
  }),
  '/error.pdf': serveAfterNavigation(serveForbidden),
  '/expired-link.pdf': serveAfterNavigation(serveRedirect('https://login.test/')),
  '/insecure.pdf': serveAfterNavigation(serveRedirect('http://plain.test/insecure.pdf')),
  '/no-content': ({ response }) => response.writeHead(204).end(),
  '/stalled': () => undefined,
});

/** The second host refuses any cookie, so a download from it shows that none was forwarded. */
export const handleMirrorRequest = createSite({
  '/receipt.pdf': (exchange) =>
    exchange.request.headers.cookie ? serveForbidden(exchange) : serveTickets(exchange),
});
