export const CONTROL_CHARACTERS = /[\u0000-\u001f\u007f-\u009f\u2028\u2029]+/g;
export const BIDI_CONTROLS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
// Soft hyphen, zero-width space, word joiner and byte-order mark. Persian and emoji need the
// joiners U+200C and U+200D, so those do not match.
export const INVISIBLE_MARKS = /[\u00ad\u200b\u2060\ufeff]/g;
const SURROGATES = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;

/** Replaces each lone surrogate with U+FFFD. */
export function replaceLoneSurrogates(text: string): string {
  return text.replace(SURROGATES, (match) => (match.length === 2 ? match : '\ufffd'));
}

function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return `${text.slice(0, maxLength - 1).replace(/[\ud800-\udbff]$/, '')}…`;
}

function removeControls(line: string): string {
  return replaceLoneSurrogates(line).replace(BIDI_CONTROLS, '').replace(CONTROL_CHARACTERS, ' ');
}

/** Returns a page's text as one line of at most `maxLength` UTF-16 code units. */
export function sanitizeLine(text: string, maxLength: number): string {
  return removeControls(truncateText(text, maxLength)).trim();
}

/** Like `sanitizeLine`, but keeps line breaks, with at most one empty line in a row. */
export function sanitizeParagraphs(text: string, maxLength: number): string {
  return truncateText(text, maxLength)
    .split(/\r\n?|\n/)
    .map((line) => removeControls(line).trimEnd())
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}
