const MARKER = 'marker';

async function fetchText(url, options) {
  return (await fetch(url, options)).text();
}

async function getMarkerFile(options) {
  return (await navigator.storage.getDirectory()).getFileHandle(MARKER, options);
}

/** Each `readMarker` gives a truthy value if its store holds the marker. */
const STORES = {
  'Header cookie': {
    writeMarker: () => fetchText('/header-cookie', { method: 'POST', keepalive: true }),
    readMarker: () => fetchText('/header-cookie'),
  },
  'Script cookie': {
    writeMarker: () => (document.cookie = `${MARKER}=1; Secure; Max-Age=86400`),
    readMarker: () => document.cookie.includes(MARKER),
  },
  localStorage: {
    writeMarker: () => localStorage.setItem(MARKER, '1'),
    readMarker: () => localStorage.getItem(MARKER),
  },
  sessionStorage: {
    writeMarker: () => sessionStorage.setItem(MARKER, '1'),
    readMarker: () => sessionStorage.getItem(MARKER),
  },
  IndexedDB: {
    writeMarker: () => new Promise((resolve) => (indexedDB.open(MARKER).onsuccess = resolve)),
    readMarker: async () => (await indexedDB.databases()).some(({ name }) => name === MARKER),
  },
  'Cache Storage': {
    writeMarker: async () => (await caches.open(MARKER)).put('/marker', new Response(MARKER)),
    readMarker: () => caches.match('/marker'),
  },
  OPFS: {
    writeMarker: () => getMarkerFile({ create: true }),
    readMarker: () => getMarkerFile().catch(() => null),
  },
  'Service worker': {
    writeMarker: () => navigator.serviceWorker.register('/worker.js'),
    readMarker: () => navigator.serviceWorker.getRegistration(),
  },
  'HTTP cache': {
    writeMarker: () => fetchText('/cached', { headers: { 'X-Marker': MARKER } }),
    readMarker: () => fetchText('/cached'),
  },
  'window.name': {
    writeMarker: () => (window.name = MARKER),
    readMarker: () => window.name === MARKER,
  },
};

async function showMarkers() {
  const markers = await Promise.all(Object.values(STORES).map((store) => store.readMarker()));
  document.getElementById('markerTable').innerHTML = Object.keys(STORES)
    .map((name, index) => `<tr><th scope="row">${name}<td>${markers[index] ? 'found' : 'absent'}`)
    .join('');
  document.getElementById('markerCount').value =
    `${markers.filter(Boolean).length} of ${markers.length}`;
}

window.writeMarkers = async () => {
  await Promise.all(Object.values(STORES).map((store) => store.writeMarker()));
  await showMarkers();
};

showMarkers();
