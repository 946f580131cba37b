import * as fc from 'fast-check';

import { checkRecovery } from '@/test/model/checkRecovery';
import { commandsArbitrary } from '@/test/model/commandsArbitrary';
import { setUpDevice } from '@/test/model/setUpDevice';

// A long run: MODEL_SEQUENCE_COUNT=10000 npx jest sessionModel
const SEQUENCE_COUNT = Number(process.env.MODEL_SEQUENCE_COUNT ?? 100);
const SEED = Number(process.env.MODEL_SEED ?? 1);
const TIMEOUT_MS = 60_000 + SEQUENCE_COUNT * 500;

const property = fc.asyncProperty(
  fc.constantFrom('android', 'ios'),
  commandsArbitrary,
  async (platform, commands) => {
    const { model, device } = await setUpDevice(platform);
    await fc.asyncModelRun(() => ({ model, real: device }), commands);
    await checkRecovery(model, device);
  },
);

it(
  'keeps every invariant in random sequences of actions, delays and failures',
  () => fc.assert(property, { seed: SEED, numRuns: SEQUENCE_COUNT }),
  TIMEOUT_MS,
);
