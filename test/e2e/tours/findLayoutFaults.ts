/** Runs in the page, so it uses nothing from outside its body. Returns one line for each fault. */
export function findLayoutFaults(): string[] {
  const TOLERANCE_PX = 1;
  const MIN_TARGET_PX = 48;
  // Thai, Chinese, Japanese and Korean wrap between characters, so they are not matched.
  const WORD_PATTERN = /[^\s\p{P}\p{Cf}\u0E00-\u0E7F\u3000-\uD7AF]{2,}/gu;
  const faults: string[] = [];

  function findShownElements(selector: string) {
    const elements = [...document.querySelectorAll<HTMLElement>(selector)];
    return elements.filter(
      (element) => !element.closest('[aria-hidden="true"]') && element.checkVisibility(),
    );
  }

  function getTextRects(node: Node, startIndex: number, endIndex: number) {
    const range = new Range();
    range.setStart(node, startIndex);
    range.setEnd(node, endIndex);
    return [...range.getClientRects()].filter(({ width }) => width > TOLERANCE_PX);
  }

  function isWiderThan(rect: DOMRect, container: Element) {
    const { left, right } = container.getBoundingClientRect();
    return rect.left < left - TOLERANCE_PX || rect.right > right + TOLERANCE_PX;
  }

  for (const label of findShownElements('main [dir="auto"]')) {
    const { firstChild: textNode, parentElement } = label;
    if (!(textNode instanceof Text) || !parentElement) continue;
    // A host or a file name can have any length, so it may be cut or wrapped anywhere.
    if (/\w\.\w/.test(textNode.data)) continue;
    const rect = label.getBoundingClientRect();
    const isCut = label.scrollWidth > label.clientWidth + TOLERANCE_PX;
    if (isCut || isWiderThan(rect, parentElement) || isWiderThan(rect, document.body)) {
      faults.push(`"${textNode.data}" overflows`);
    }
    for (const { 0: word, index } of textNode.data.matchAll(WORD_PATTERN)) {
      const lineTops = getTextRects(textNode, index, index + word.length).map(({ top }) => top);
      if (Math.max(...lineTops) - Math.min(...lineTops) > 8)
        faults.push(`"${word}" breaks inside the word`);
    }
  }

  for (const control of findShownElements(
    'main :is([role=button], [role=radio], [role=switch], input)',
  )) {
    const { width, height, top, bottom } = control.getBoundingClientRect();
    const label = control.ariaLabel ?? '';
    const isKeypadKey = /^\d$/.test(label);
    if (label === '') faults.push('a control has no label');
    if (Math.min(width, height) < MIN_TARGET_PX - TOLERANCE_PX)
      faults.push(`"${label}" is smaller than 48 dp`);
    if (isKeypadKey && (top < 0 || bottom > innerHeight)) faults.push(`key ${label} is off screen`);
  }
  return faults;
}
