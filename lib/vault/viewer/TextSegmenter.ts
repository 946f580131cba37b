export const MAX_SEGMENT_LENGTH = 2000;
export const MAX_SEGMENT_LINE_COUNT = 40;

export class TextEncodingError extends Error {
  constructor() {
    super('The content is not UTF-8 text');
  }
}

/** Returns the index of the last line break that `text` can be split at, or -1. */
function findLineBreak(text: string): number {
  let index = -1;
  for (let lineCount = 0; lineCount < MAX_SEGMENT_LINE_COUNT; lineCount += 1) {
    const nextIndex = text.indexOf('\n', index + 1);
    if (nextIndex === -1) break;
    index = nextIndex;
  }
  return index;
}

/** Splits a long line after a space, or else between code points. */
function findWrapIndex(line: string): number {
  if (line.length <= MAX_SEGMENT_LENGTH) return line.length;
  const spaceIndex = line.lastIndexOf(' ', MAX_SEGMENT_LENGTH - 1);
  if (spaceIndex !== -1) return spaceIndex + 1;
  const isInSurrogatePair = /[\udc00-\udfff]/.test(line.charAt(MAX_SEGMENT_LENGTH));
  return isInSurrogatePair ? MAX_SEGMENT_LENGTH - 1 : MAX_SEGMENT_LENGTH;
}

/**
 * Turns a stream of UTF-8 into list rows of bounded size. The line break between two rows belongs
 * to neither. Both methods throw a `TextEncodingError` for another encoding.
 */
export class TextSegmenter {
  private readonly decoder = new TextDecoder('utf-8', { fatal: true });
  private readonly segments: string[] = [];
  private pendingText = '';
  private endsWithCarriageReturn = false;

  appendBytes(bytes: Uint8Array): void {
    const text = this.decodeBytes(bytes, { stream: true });
    const completesCrlf = this.endsWithCarriageReturn && text.startsWith('\n');
    if (text !== '') this.endsWithCarriageReturn = text.endsWith('\r');
    this.pendingText += text.slice(completesCrlf ? 1 : 0).replace(/\r\n?/g, '\n');
    while (this.pendingText.length > MAX_SEGMENT_LENGTH) this.extractSegment();
  }

  finishSegments(): string[] {
    // Throws if the content ends inside a character.
    this.decodeBytes(new Uint8Array(), { stream: false });
    while (this.pendingText !== '') this.extractSegment();
    return this.segments;
  }

  private decodeBytes(bytes: Uint8Array, options: { stream: boolean }): string {
    // Latin text in UTF-16 without a byte-order mark is valid UTF-8, with a NUL after each letter.
    if (bytes.includes(0)) throw new TextEncodingError();
    try {
      return this.decoder.decode(bytes, options);
    } catch {
      throw new TextEncodingError();
    }
  }

  private extractSegment(): void {
    const text = this.pendingText.slice(0, MAX_SEGMENT_LENGTH + 1);
    const lineBreakIndex = findLineBreak(text);
    const hasLineBreak = lineBreakIndex !== -1;
    const endIndex = hasLineBreak ? lineBreakIndex : findWrapIndex(text);
    this.segments.push(text.slice(0, endIndex));
    this.pendingText = this.pendingText.slice(hasLineBreak ? endIndex + 1 : endIndex);
  }
}
