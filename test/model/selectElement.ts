/** `index` wraps around, so the result is undefined only if `elements` is empty. */
export function selectElement<Element>(elements: Element[], index: number): Element | undefined {
  return elements[index % elements.length];
}
