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
export function decodeHeaderBytes(text: string): string {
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
export function decodeEncodedWords(text: string): string {
  try {
    return text.replace(ENCODED_WORD_PATTERN, (_word, encoding: string, payload: string) =>
      encoding.toLowerCase() === 'b' ? atob(payload) : decodeQuotedPrintable(payload),
    );
  } catch {
    return text;
  }
}
