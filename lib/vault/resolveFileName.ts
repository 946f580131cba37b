import { parseWebUrl } from '@/lib/browser/webUrl';

import { sanitizeFileName, splitFileName, truncateFileName } from './fileNames/fileName';
import { getHeaderFileName } from './fileNames/getHeaderFileName';
import { decodePercentEscapes } from './fileNames/headerEncodings';
import { getExtensionForType, getTypeForFileName, parseMimeType } from './fileNames/mimeTypes';
import { isPdfOrImage } from './getFileKind';

const DEFAULT_STEM = 'download';
const PATH_PARAMETERS_PATTERN = /;\w+=[^/]*$/;
const SERVER_PAGE_PATTERN = /\.(action|as[hp]x|asp|cfm|cgi|do|html?|jsp|php\d?)$/i;

function getLastPathSegment(path: string): string {
  return sanitizeFileName(path.split(/[/\\]/).filter(Boolean).pop() ?? '');
}

function getUrlFileName(url: string, mimeType: string | null): string {
  const path = parseWebUrl(url)?.pathname.replace(PATH_PARAMETERS_PATTERN, '') ?? '';
  const name = getLastPathSegment(decodePercentEscapes(path));
  // The extension of a server page says nothing about the file that it sends.
  return getExtensionForType(mimeType) === '' ? name : name.replace(SERVER_PAGE_PATTERN, '');
}

function needsExtension(name: string, mimeType: string | null): boolean {
  if (splitFileName(name).extension === '') return true;
  // An unknown extension can be a format built on ZIP or text, but not on PDF or an image.
  return isPdfOrImage({ mimeType }) && getTypeForFileName(name) === null;
}

/** Returns a safe, non-empty name: from the header, or else from the URL. */
export function resolveFileName(response: {
  url: string;
  contentDisposition: string | null;
  mimeType: string | null;
}): string {
  const mimeType = parseMimeType(response.mimeType);
  const name =
    getLastPathSegment(getHeaderFileName(response.contentDisposition ?? '')) ||
    getUrlFileName(response.url, mimeType) ||
    DEFAULT_STEM;
  const extension = needsExtension(name, mimeType) ? getExtensionForType(mimeType) : '';
  return truncateFileName(name + extension);
}
