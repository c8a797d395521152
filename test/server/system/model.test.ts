import { expect, onTestFinished, test } from 'vitest';

import { startTestServer } from '@/test/support/testServer';

import { ACTIONS, WEIGHTED_ACTION_NAMES } from './model/actions';
import { checkViews } from './model/checks';
import { createModel } from './model/state';
import { createRandom } from './support/random';

const STEPS_PER_SEED = 500;
const STEP_COUNT = Number(process.env.MODEL_STEP_COUNT ?? STEPS_PER_SEED);
const FIRST_SEED = Number(process.env.TEST_SEED ?? 1);
const SEEDS = Array.from(
  { length: Math.ceil(STEP_COUNT / STEPS_PER_SEED) },
  (_, index) => FIRST_SEED + index,
);

test.for(SEEDS)(
  'the server agrees with the model after each random action and clock jump (seed %i)',
  { timeout: STEP_COUNT * 1000 },
  async (seed) => {
    const server = await startTestServer();
    onTestFinished(server.stop);
    const model = await createModel(server);
    const random = createRandom(seed);
    const decisions: boolean[] = [];

    while (decisions.length < STEPS_PER_SEED) {
      const actionName = random.pickItem(WEIGHTED_ACTION_NAMES);
      try {
        const outcome = await ACTIONS[actionName](model, random);
        if (!outcome) continue;
        const request = outcome.request ?? random.pickItem(model.requests);
        await checkViews(model, request ? [request] : [], [random.pickItem(model.users)]);
        decisions.push(outcome.isAllowed);
      } catch (cause) {
        throw new Error(`Step ${decisions.length + 1} (${actionName}) failed`, { cause });
      }
    }

    await checkViews(model, model.requests, model.users);
    expect(new Set(decisions)).toEqual(new Set([true, false]));
  },
);
