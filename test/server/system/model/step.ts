import { expect } from 'vitest';

import type { Random } from '../support/random';
import type { Model, ModelRequest } from './state';

/** `request` is the one that the action touched. Undefined means that it had nothing to act on. */
type Outcome = { isAllowed: boolean; request?: ModelRequest } | undefined;
export type Action = (model: Model, random: Random) => Promise<Outcome>;

/** Mostly picks an item that suits the action, so that runs reach late states, and sometimes any. */
export function pickBiased<Item>(
  random: Random,
  items: Item[],
  isSuitable: (item: Item) => boolean,
) {
  const suitableItems = items.filter(isSuitable);
  const shouldSuit = suitableItems.length > 0 && random.pickInteger(1, 5) > 1;
  return random.pickItem(shouldSuit ? suitableItems : items);
}

/** Expects the server to decide as the model did. Resolves to the answer of an allowed call. */
export async function expectDecision<Answer>(isAllowed: boolean, call: Promise<Answer>) {
  if (isAllowed) return call;
  await expect(call).rejects.toMatchObject({
    status: expect.toBeOneOf([403, 404, 409]),
  });
  return undefined;
}
