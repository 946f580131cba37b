const BASE64_SUFFIX_PATTERN = /; *base64$/i;

// decodeURIComponent refuses bytes that are not UTF-8.
function decodePercentEscapes(text: string): string {
  return text.replace(/%([\da-f]{2})/gi, (_escape, hex: string) =>
    String.fromCharCode(parseInt(hex, 16)),
  );
}

function convertToBytes(binaryString: string): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(binaryString.length);
  for (let index = 0; index < bytes.length; index += 1) {
    bytes[index] = binaryString.charCodeAt(index);
  }
  return bytes;
}

/**
 * Decodes a serialized `data:` URL with no fragment, or returns null if it is malformed. `fetch`
 * does the same, but a page's Content Security Policy can refuse it.
 */
export function decodeDataUrl(url: string): Blob | null {
  const commaIndex = url.indexOf(',');
  if (commaIndex === -1) return null;
  const header = url.slice('data:'.length, commaIndex).trim();
  const body = decodePercentEscapes(url.slice(commaIndex + 1));
  try {
    const bytes = convertToBytes(BASE64_SUFFIX_PATTERN.test(header) ? atob(body) : body);
    return new Blob([bytes], { type: header.split(';')[0] || 'text/plain' });
  } catch {
    return null;
  }
}
