import { isElement } from '../common/nodeTypes';

const FIELD_SELECTOR = 'input, textarea, select, form, [contenteditable]';
const DESIGN_MODE_FIELD_SELECTOR = `${FIELD_SELECTOR}, html, body`;

const OBSERVER_OPTIONS = { subtree: true, childList: true, attributeFilter: ['contenteditable'] };

/** Reading one mutation record costs about as much as a selector query over this many elements. */
const ELEMENTS_PER_RECORD = 20;

/** Reports the fields of the document and its shadow roots, some more than once. */
export class FieldFinder {
  private readonly documentObserver = new MutationObserver((records) =>
    this.scanDocumentRecords(records),
  );
  private readonly shadowRootObserver = new MutationObserver((records) =>
    this.scanRecords(records),
  );
  private readonly knownShadowRoots = new WeakSet<ShadowRoot>();
  private elementCountAtLastScan = 0;

  constructor(private readonly onField: (field: Element) => void) {
    this.documentObserver.observe(document, OBSERVER_OPTIONS);
    this.scanDocument();
  }

  scanDocument(): void {
    this.scanDescendants(document);
    this.elementCountAtLastScan = document.getElementsByTagName('*').length;
  }

  /** Handles the mutations that the observers have not been told of yet. */
  scanPendingRecords(): void {
    this.scanDocumentRecords(this.documentObserver.takeRecords());
    this.scanRecords(this.shadowRootObserver.takeRecords());
  }

  addShadowRoot(root: ShadowRoot): void {
    if (this.knownShadowRoots.has(root)) return;
    this.knownShadowRoots.add(root);
    this.shadowRootObserver.observe(root, OBSERVER_OPTIONS);
    this.scanDescendants(root);
    for (const element of root.querySelectorAll('*')) {
      if (element.shadowRoot) this.addShadowRoot(element.shadowRoot);
    }
  }

  // The parser makes one record for each node, so a load is cheaper to scan as a whole. A small
  // change to a large document is cheaper record by record.
  private scanDocumentRecords(records: MutationRecord[]): void {
    if (records.length * ELEMENTS_PER_RECORD > this.elementCountAtLastScan) this.scanDocument();
    else this.scanRecords(records);
  }

  private scanRecords(records: MutationRecord[]): void {
    // A field named "contains" or "matches" hides that method of its form.
    const { contains, matches } = Element.prototype;
    let lastScannedElement: Element | undefined;
    for (const record of records) {
      for (const node of record.type === 'attributes' ? [record.target] : record.addedNodes) {
        if (!isElement(node)) continue;
        if (lastScannedElement && contains.call(lastScannedElement, node)) continue;
        lastScannedElement = node;
        if (matches.call(node, getFieldSelector())) this.onField(node);
        this.scanDescendants(node);
      }
    }
  }

  private scanDescendants(parent: ParentNode): void {
    parent.querySelectorAll(getFieldSelector()).forEach(this.onField);
  }
}

function getFieldSelector(): string {
  return document.designMode === 'on' ? DESIGN_MODE_FIELD_SELECTOR : FIELD_SELECTOR;
}
