import {
  BIDI_CONTROLS,
  CONTROL_CHARACTERS,
  INVISIBLE_MARKS,
  replaceLoneSurrogates,
} from '@/lib/browser/untrustedText';

/** Below the file systems' 255, so that a save dialog can still append a counter. */
export const MAX_FILE_NAME_BYTES = 240;

const RESERVED_PATTERN = /["*/:<>?\\|]/g;
// An extension has a letter, so a version number or a date is not one.
const EXTENSION_PATTERN = /(\.tar)?\.\d?[a-z][a-z\d]{0,11}$/i;

/** `extension` includes its dot, and is empty if there is none. */
export function splitFileName(fileName: string): { stem: string; extension: string } {
  const extension = EXTENSION_PATTERN.exec(fileName)?.[0] ?? '';
  return { stem: fileName.slice(0, fileName.length - extension.length), extension };
}

/** Returns a name that every export destination accepts, and does not hide. It can be empty. */
export function sanitizeFileName(text: string): string {
  const visibleText = replaceLoneSurrogates(text)
    .normalize('NFC')
    .replace(BIDI_CONTROLS, '')
    .replace(INVISIBLE_MARKS, '')
    .replace(CONTROL_CHARACTERS, ' ')
    .replace(RESERVED_PATTERN, '-');
  // From the first to the last character that is neither a dot nor white space.
  return /[^.\s](.*[^.\s])?/.exec(visibleText)?.[0] ?? '';
}

export function isFileNameTooLong(fileName: string): boolean {
  return new TextEncoder().encode(fileName).length > MAX_FILE_NAME_BYTES;
}

/** Shortens the stem by whole code points, and keeps the extension. */
export function truncateFileName(fileName: string): string {
  const { stem, extension } = splitFileName(fileName);
  const codePoints = Array.from(stem).slice(0, MAX_FILE_NAME_BYTES);
  while (isFileNameTooLong(codePoints.join('') + extension)) codePoints.pop();
  return codePoints.join('') + extension;
}
