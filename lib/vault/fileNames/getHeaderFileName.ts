import { decodeExtended, parse } from 'content-disposition';

import { decodeEncodedWords, decodeHeaderBytes, decodePercentEscapes } from './headerEncodings';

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
