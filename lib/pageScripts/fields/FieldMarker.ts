/**
 * A page can answer each restore with another reset, or with a reset and `focus()`. These limits
 * count the restores of one field since the user's last input, and end that loop.
 */
const MAX_RESTORES_ON_MUTATION = 8;
const MAX_RESTORES_BEFORE_FOCUS = 64;

/** Sets `attributes` on fields, and restores them when the page changes one. */
export class FieldMarker {
  private readonly attributeEntries: [name: string, value: string][];
  private readonly observerOptions: MutationObserverInit;
  private readonly observer = new MutationObserver((records) => {
    this.restoreFields(this.collectResetFields(records), MAX_RESTORES_ON_MUTATION);
  });
  private readonly knownFields = new WeakSet<Element>();
  private readonly resetFields = new Set<Element>();
  private restoreCounts = new WeakMap<Element, number>();

  constructor(attributes: Record<string, string>) {
    this.attributeEntries = Object.entries(attributes);
    this.observerOptions = { attributeFilter: Object.keys(attributes) };
  }

  markField(field: Element & { form?: HTMLFormElement | null }): void {
    if (this.knownFields.has(field)) return;
    this.knownFields.add(field);
    this.setAttributes(field);
    // Observing after the write keeps it out of the records.
    this.observer.observe(field, this.observerOptions);
    if (field.form?.localName === 'form') this.markField(field.form);
  }

  restoreBeforeFocus(): void {
    this.collectResetFields(this.observer.takeRecords());
    this.restoreFields([...this.resetFields], MAX_RESTORES_BEFORE_FOCUS);
  }

  resetRestoreCounts(): void {
    this.restoreCounts = new WeakMap();
  }

  private collectResetFields(records: MutationRecord[]): Element[] {
    const fields = records.map((record) => record.target as Element);
    for (const field of fields) this.resetFields.add(field);
    return fields;
  }

  private restoreFields(fields: Element[], maxRestoreCount: number): void {
    for (const field of fields) {
      if (!this.hasAttributes(field)) {
        const restoreCount = this.restoreCounts.get(field) ?? 0;
        if (restoreCount >= maxRestoreCount) continue;
        this.restoreCounts.set(field, restoreCount + 1);
        this.setAttributes(field);
      }
      this.resetFields.delete(field);
    }
  }

  private hasAttributes(field: Element): boolean {
    return this.attributeEntries.every(([name, value]) => field.getAttribute(name) === value);
  }

  private setAttributes(field: Element): void {
    for (const [name, value] of this.attributeEntries) field.setAttribute(name, value);
  }
}
