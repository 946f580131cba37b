const HORIZONTAL_RULE_PATTERN = /^[-=]{3,}$/;
/** A short first line in capitals. A wrapped line of a disclaimer is longer. */
const HEADING_PATTERN = /^([A-Z][A-Z &]{0,30})\n/;
/** Every line break but the one before a copyright notice. */
const HARD_WRAP_PATTERN = /\n(?!Copyright (\([cC]\)|©|\d))/g;

/** Joins hard-wrapped lines, so that `text` wraps at the width of the screen. */
export function unwrapParagraphs(text: string): string {
  return text
    .split('\n')
    .map((line) => line.trim().replace(HORIZONTAL_RULE_PATTERN, ''))
    .join('\n')
    .trim()
    .split(/\n{2,}/)
    .flatMap((paragraph) => paragraph.split(HEADING_PATTERN).filter(Boolean))
    .map((paragraph) => paragraph.replace(HARD_WRAP_PATTERN, ' '))
    .join('\n\n');
}
