import { createSlotEndCheck, type OptionalTimeWindow } from '@jianglin/contract';
import { z } from 'zod';

import type { RequestContext } from './context';
import { parseInput } from './errors';

export function assertSlotHasNotEnded(
  { now, language }: RequestContext,
  timeWindow: OptionalTimeWindow,
): void {
  const schema = z.custom<OptionalTimeWindow>().superRefine(createSlotEndCheck(() => now));
  parseInput(schema, timeWindow, language);
}
