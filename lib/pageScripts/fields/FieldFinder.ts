import {
  type FieldCallback,
  scanAutofocusFields,
  scanDescendants,
  scanRecords,
  scanWholeDocument,
} from './scanForFields';

const OBSERVER_OPTIONS = { subtree: true, childList: true, attributeFilter: ['contenteditable'] };

/** Reading one mutation record costs about as much as a selector query over this many elements. */
const ELEMENTS_PER_RECORD = 20;
const MAX_SMALL_BATCH_SIZE = 100;

/** Reports the fields of the document and its shadow roots, some more than once. */
export class FieldFinder {
  private readonly documentObserver = new MutationObserver((records) => this.scanBatch(records));
  private readonly shadowRootObserver = new MutationObserver((records) =>
    scanRecords(records, this.onField),
  );
  private readonly knownShadowRoots = new WeakSet<ShadowRoot>();
  /** Estimates the document's size. Counting its elements would be another scan. */
  private totalRecordCount = 0;
  private hasUnreadRecords = false;

  constructor(private readonly onField: FieldCallback) {
    this.documentObserver.observe(document, OBSERVER_OPTIONS);
    if (document.body) this.scanDocument();
  }

  scanDocument(): void {
    this.hasUnreadRecords = false;
    scanWholeDocument(this.onField);
  }

  /** Reports every field that has not been reported yet. */
  scanPendingChanges(): void {
    this.scanBatch(this.documentObserver.takeRecords());
    if (this.hasUnreadRecords) this.scanDocument();
    scanRecords(this.shadowRootObserver.takeRecords(), this.onField);
  }

  addShadowRoot(root: ShadowRoot): void {
    if (this.knownShadowRoots.has(root)) return;
    this.knownShadowRoots.add(root);
    this.shadowRootObserver.observe(root, OBSERVER_OPTIONS);
    scanDescendants(root, this.onField);
    for (const element of root.querySelectorAll('*')) {
      if (element.shadowRoot) this.addShadowRoot(element.shadowRoot);
    }
  }

  private scanBatch(records: MutationRecord[]): void {
    this.totalRecordCount += records.length;
    const isLargeBatch = records.length > MAX_SMALL_BATCH_SIZE;
    const firstNode = records[0]?.addedNodes[0];

    if (isLargeBatch && document.readyState === 'loading' && firstNode?.isConnected) {
      // The parser makes one record for each node. One scan, when parsing ends or before the focus
      // moves, replaces reading them. Only autofocus moves the focus with no earlier event.
      scanAutofocusFields(firstNode, this.onField);
      this.hasUnreadRecords = true;
    } else if (isLargeBatch && records.length * ELEMENTS_PER_RECORD > this.totalRecordCount) {
      this.scanDocument();
    } else {
      scanRecords(records, this.onField);
    }
  }
}
