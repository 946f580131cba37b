import { isElement } from '../common/nodeTypes';

const FIELD_SELECTOR = 'input, textarea, select, [contenteditable]';

export type FieldCallback = (field: Element) => void;

function getFieldSelector(): string {
  return document.designMode === 'on' ? `${FIELD_SELECTOR}, html, body` : FIELD_SELECTOR;
}

export function scanDescendants(parent: ParentNode, onField: FieldCallback): void {
  parent.querySelectorAll(getFieldSelector()).forEach(onField);
}

/** An engine has a fast path for each simple selector, but none for a list of them. */
export function scanWholeDocument(onField: FieldCallback): void {
  for (const selector of getFieldSelector().split(', '))
    document.querySelectorAll(selector).forEach(onField);
}

// A field named "contains" or "matches" hides that method of its form.
const { contains, hasAttribute, matches } = Element.prototype;

function scanSubtree(element: Element, onField: FieldCallback): void {
  if (matches.call(element, getFieldSelector())) onField(element);
  scanDescendants(element, onField);
}

export function scanRecords(records: MutationRecord[], onField: FieldCallback): void {
  let lastScannedElement: Element | undefined;
  for (const record of records) {
    for (const node of record.type === 'attributes' ? [record.target] : record.addedNodes) {
      if (!isElement(node)) continue;
      if (lastScannedElement && contains.call(lastScannedElement, node)) continue;
      lastScannedElement = node;
      scanSubtree(node, onField);
    }
  }
}

function scanAutofocusSubtree(node: Node, onField: FieldCallback): void {
  if (
    isElement(node) &&
    (hasAttribute.call(node, 'autofocus') || node.querySelector('[autofocus]'))
  ) {
    scanSubtree(node, onField);
  }
}

/** Scans the parts of the document, from `firstNode` to its end, that have an autofocus element. */
export function scanAutofocusFields(firstNode: Node, onField: FieldCallback): void {
  scanAutofocusSubtree(firstNode, onField);
  for (let ancestor: Node | null = firstNode; ancestor; ancestor = ancestor.parentElement) {
    for (let node = ancestor.nextSibling; node; node = node.nextSibling) {
      scanAutofocusSubtree(node, onField);
    }
  }
}
