import { createSite, hasCookie, readAsset, renderLinks, serveContent, servePage } from './routing';

const HEADER_COOKIE = 'headerMarker=1';

const MARKER_TABLE = `
  <p>Markers found: <output id="markerCount"></output></p>
  <table id="markerTable"></table>
  <script src="/markers.js"></script>`;

export const handleMarkersRequest = createSite({
  '/': servePage(
    'Storage markers',
    `${MARKER_TABLE}
    <nav><button onclick="writeMarkers()">Write markers</button></nav>
    ${renderLinks({ 'Rewrite them every 50 ms': '/rewrite' })}`,
  ),
  '/rewrite': servePage(
    'Rewriting markers',
    `${MARKER_TABLE}
    <script>
      setInterval(writeMarkers, 50);
      addEventListener('pagehide', writeMarkers);
    </script>`,
  ),
  '/markers.js': serveContent('text/javascript', readAsset('markers.js')),
  '/worker.js': serveContent('text/javascript', '// Its registration is the marker.'),
  '/header-cookie': ({ request, response }) => {
    if (request.method === 'POST') {
      response.setHeader('Set-Cookie', `${HEADER_COOKIE}; Secure; HttpOnly; Max-Age=86400`);
    }
    response.end(hasCookie(request, HEADER_COOKIE) ? 'marker' : '');
  },
  // A request without the header gets the marker only from the HTTP cache.
  '/cached': ({ request, response }) => {
    const marker = request.headers['x-marker'];
    if (marker) response.setHeader('Cache-Control', 'max-age=86400');
    response.end(marker);
  },
});
