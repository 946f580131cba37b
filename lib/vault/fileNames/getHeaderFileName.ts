import { decodeExtended, parse } from 'content-disposition';

const ENCODED_WORD_PATTERN = /=\?(?:utf-8|iso-8859-1)\?([bq])\?([^?]*)\?=(?:\s+(?==\?))?/gi;

/** Returns `text` unchanged if it is not percent-encoded UTF-8. */
export function decodePercentEscapes(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}

/** HTTP clients read header bytes as Latin-1, but many servers send UTF-8. */
function decodeHeaderBytes(text: string): string {
  if (/[\u0100-\uffff]/.test(text)) return text;
  try {
    const bytes = Uint8Array.from(text, (character) => character.charCodeAt(0));
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return text;
  }
}

function decodeQuotedPrintable(text: string): string {
  return text
    .replace(/_/g, ' ')
    .replace(/=([\da-f]{2})/gi, (_escape, hex: string) => String.fromCharCode(parseInt(hex, 16)));
}

/** Replaces the RFC 2047 words that webmail servers send with their bytes, one a character. */
function decodeEncodedWords(text: string): string {
  try {
    return text.replace(ENCODED_WORD_PATTERN, (_word, encoding: string, payload: string) =>
      encoding.toLowerCase() === 'b' ? atob(payload) : decodeQuotedPrintable(payload),
    );
  } catch {
    return text;
  }
}

/** Rewrites the malformed headers that browsers accept into the syntax of RFC 6266. */
function repairHeader(header: string): string {
  const parameters = (/\bfilename\*?\s*=.*/i.exec(header)?.[0] ?? '')
    // A repeated header arrives joined by a comma.
    .replace(/,\s*(attachment|inline)\s*(;.*)?$/i, '')
    .replace(/(filename\*\s*=\s*)"([^"]*)"/i, '$1$2')
    .replace(/(filename\s*=\s*)'([^"]*)'(?=\s*(;|$))/i, '$1"$2"')
    // The separators of a Windows path are not escapes.
    .replace(/\\(?!")/g, '/')
    .replace(/=\s*"[^"]*$/, '$&"');
  return `attachment; ${parameters}`;
}

/** Returns the decoded, unsanitized name in a Content-Disposition header. It can be empty. */
export function getHeaderFileName(header: string): string {
  const { parameters } = parse(repairHeader(header), { extended: false });
  return (
    decodeExtended(parameters['filename*'] ?? '') ||
    decodePercentEscapes(decodeHeaderBytes(decodeEncodedWords(parameters.filename ?? '')))
  );
}
