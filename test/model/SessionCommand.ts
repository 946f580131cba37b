import type { AsyncCommand } from 'fast-check';

import { readSettings } from '@/lib/settings/settingsRecord';

import { flushPromises } from '../launchApp';
import { UNLOCKED_SCREENS, type Device, type Screen } from './Device';
import { checkInvariants } from './invariants';
import { selectElement } from './selectElement';
import type { SessionModel } from './SessionModel';

export interface Action {
  name: string;
  /** Where the action is possible. The default is everywhere. */
  screens?: Screen[];
  performAction(model: SessionModel, device: Device): void | Promise<void>;
}

/** How far the pending asynchronous work proceeds before the next action. */
export interface Schedule {
  maxTaskCount: number;
  /** Selects each next task from those that are pending. It repeats. */
  taskIndices: number[];
  /** The position, among the tasks that run, of one that fails. */
  failurePosition: number | null;
}

/** Performs `action`, then runs tasks by `schedule`. It checks the invariants after each of them. */
export class SessionCommand implements AsyncCommand<SessionModel, Device> {
  constructor(
    private readonly action: Action,
    private readonly schedule: Schedule,
  ) {}

  check(model: Readonly<SessionModel>): boolean {
    return this.action.screens?.includes(model.screen) ?? true;
  }

  async run(model: SessionModel, device: Device): Promise<void> {
    await this.action.performAction(model, device);
    await flushPromises();
    checkInvariants(model, device);

    const { scheduler } = device.process;
    const { maxTaskCount, taskIndices, failurePosition } = this.schedule;
    for (let position = 0; position < maxTaskCount && !scheduler.isIdle(); position += 1) {
      const outcome = position === failurePosition ? 'failure' : 'success';
      model.hasInjectedFailure ||= outcome === 'failure';
      await scheduler.runTask(selectElement(taskIndices, position) ?? 0, outcome);
      checkInvariants(model, device);
    }

    model.screen = device.getScreen();
    if (scheduler.isIdle()) await recordIdleApp(model, device);
  }

  toString(): string {
    const { maxTaskCount, taskIndices, failurePosition } = this.schedule;
    const failure = failurePosition === null ? '' : `, failure at ${failurePosition}`;
    return `\n${this.action.name} (${maxTaskCount} tasks by [${taskIndices}]${failure})`;
  }
}

/** Withdraws what the model permitted only because a write or an unlock could be pending. */
async function recordIdleApp(model: SessionModel, { services }: Device) {
  if (!model.hasInjectedFailure) model.isCopyFlagStored = true;
  if (!UNLOCKED_SCREENS.includes(model.screen)) return;
  const { sessionTimeoutSec } = await readSettings(services.settingsStorage);
  model.timeout.recordIdleSession(sessionTimeoutSec * 1000);
  model.isLockPermitted = false;
}
