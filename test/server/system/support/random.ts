import { infiniteStream, nat, noBias, sample } from 'fast-check';

export type Random = ReturnType<typeof createRandom>;

/** The same `seed` gives the same sequence of picks. */
export function createRandom(seed: number) {
  const [numbers] = sample(infiniteStream(noBias(nat())), { seed, numRuns: 1 });
  const pickInteger = (min: number, max: number): number =>
    min + (numbers.next().value % (max - min + 1));
  return {
    pickInteger,
    pickItem: <Item>(items: readonly Item[]) => items[pickInteger(0, items.length - 1)],
  };
}
