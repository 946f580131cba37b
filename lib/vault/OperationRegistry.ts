interface Operation {
  id: string;
  controller: AbortController;
  completion: Promise<void>;
}

/** The running downloads, viewers and exports. Cancelling resolves when they have cleaned up. */
export class OperationRegistry {
  private readonly operations = new Set<Operation>();

  /** `signal` also aborts after `runTask` settles, which releases whatever is bound to it. */
  runOperation(id: string, runTask: (signal: AbortSignal) => Promise<void>): Promise<void> {
    const controller = new AbortController();
    const operation = { id, controller, completion: runTask(controller.signal) };
    this.operations.add(operation);
    return operation.completion.finally(() => {
      this.operations.delete(operation);
      controller.abort();
    });
  }

  cancelOperation(id: string): Promise<void> {
    return abortOperations([...this.operations].filter((operation) => operation.id === id));
  }

  cancelAllOperations(): Promise<void> {
    return abortOperations([...this.operations]);
  }
}

async function abortOperations(operations: Operation[]): Promise<void> {
  operations.forEach(({ controller }) => controller.abort());
  await Promise.allSettled(operations.map(({ completion }) => completion));
}
