import * as fc from 'fast-check';

import { SESSION_TIMEOUTS_SEC } from '@/lib/settings/settingsRecord';

import { copyText, emitPageEvents, openPage } from './actions/browserActions';
import { acceptDownload, offerDownload, startDownload } from './actions/downloadActions';
import { answerExportQuestion, answerSaveDialog, startExport } from './actions/exportActions';
import * as lifecycle from './actions/lifecycleActions';
import { enterOwnerPin, enterWrongPins, scanFingerprint } from './actions/lockActions';
import { deleteFile, listFiles, openFile } from './actions/vaultActions';
import { SessionCommand, type Action, type Schedule } from './SessionCommand';

const MAX_COMMAND_COUNT = 150;
const HOUR_MS = 3_600_000;

/** Each timeout, the millisecond before it, and the longest lockout. */
const DURATIONS_MS = SESSION_TIMEOUTS_SEC.flatMap((timeoutSec) =>
  timeoutSec === 0 ? [0, HOUR_MS] : [timeoutSec * 1000 - 1, timeoutSec * 1000],
);

function chooseByWeight<Value>(...choices: [number, fc.Arbitrary<Value>][]): fc.Arbitrary<Value> {
  return fc.oneof(...choices.map(([weight, arbitrary]) => ({ weight, arbitrary })));
}

const answer = fc.constantFrom('save', 'cancel');
const durationMs = fc.oneof(fc.constant(1000), fc.constantFrom(...DURATIONS_MS));
const extension = fc.constantFrom('txt', 'png');
const index = fc.nat(3);
const scheme = fc.constantFrom('https', 'http');

// An action that leads out of a screen weighs more than those that lead into it, so that sequences
// spend most of their commands in an unlocked app.
const action = chooseByWeight<Action>(
  [4, fc.constant(lifecycle.tapWipe)],
  [1, fc.constant(lifecycle.crashScreen)],
  [4, fc.constant(lifecycle.retryWipe)],
  [8, fc.constant(lifecycle.retryLaunch)],
  [5, fc.constant(lifecycle.leaveApp)],
  [20, durationMs.map(lifecycle.returnToApp)],
  [4, durationMs.map(lifecycle.advanceTime)],
  [2, fc.constantFrom(lifecycle.terminateProcess, lifecycle.rebootDevice)],
  [1, fc.constantFrom(-24 * HOUR_MS, 24 * HOUR_MS).map(lifecycle.changeClock)],
  [3, fc.constantFrom(...SESSION_TIMEOUTS_SEC).map(lifecycle.changeTimeout)],
  [20, fc.constant(enterOwnerPin)],
  [2, fc.constantFrom(1, 4, 5).map(enterWrongPins)],
  [6, fc.constant(scanFingerprint('success'))],
  [1, fc.constantFrom('cancelled', 'failed', 'invalidated').map(scanFingerprint)],
  [4, scheme.map(openPage)],
  [2, index.map(emitPageEvents)],
  [3, fc.constant(copyText)],
  [4, extension.map(startDownload)],
  [2, fc.tuple(scheme, extension).map((args) => offerDownload(...args))],
  [3, fc.constant(acceptDownload)],
  [3, fc.constant(listFiles)],
  [5, index.map(openFile)],
  [1, index.map(deleteFile)],
  [6, index.map(startExport)],
  [20, fc.tuple(answer, durationMs).map((args) => answerSaveDialog(...args))],
  [3, answer.map(answerExportQuestion)],
);

const schedule = fc.record<Schedule>({
  maxTaskCount: chooseByWeight([1, fc.constant(Infinity)], [1, fc.nat(4)], [1, fc.nat(30)]),
  taskIndices: fc.array(fc.constantFrom(0, -1, 1, 2, -2), { minLength: 1, maxLength: 3 }),
  failurePosition: chooseByWeight<number | null>([3, fc.constant(null)], [1, fc.nat(20)]),
});

export const commandsArbitrary = fc.commands(
  [fc.tuple(action, schedule).map((args) => new SessionCommand(...args))],
  { maxCommands: MAX_COMMAND_COUNT, size: 'max' },
);
