import { flushPromises } from '../launchApp';

interface Task {
  run(): void;
  /** Absent if the task cannot fail. */
  fail?(): void;
}

/**
 * Holds the asynchronous work of one process until a test selects it. A terminated process drops
 * its scheduler, so its pending calls never complete.
 */
export class CallScheduler {
  private readonly tasks: Task[] = [];

  isIdle(): boolean {
    return this.tasks.length === 0;
  }

  /** Adds two tasks: one applies the effect of `call` or fails it, and one delivers its result. */
  async scheduleCall<Result>(call: () => Promise<Result>): Promise<Result> {
    await new Promise<void>((resolve, reject) =>
      this.tasks.push({ run: resolve, fail: () => reject(new Error('Injected failure')) }),
    );
    return this.scheduleResult(call());
  }

  scheduleResult<Result>(result: Promise<Result>): Promise<Result> {
    return result.finally(() => new Promise<void>((resolve) => this.scheduleTask(resolve)));
  }

  scheduleTask(run: () => void): void {
    this.tasks.push({ run });
  }

  /** `index` wraps around: 0 selects the oldest task, and -1 the newest. */
  async runTask(index: number, outcome: 'success' | 'failure' = 'success'): Promise<void> {
    const [task] = this.tasks.splice(index % this.tasks.length, 1);
    if (outcome === 'failure' && task?.fail) task.fail();
    else task?.run();
    await flushPromises();
  }

  async runAllTasks(): Promise<void> {
    await flushPromises();
    while (!this.isIdle()) await this.runTask(0);
  }
}
