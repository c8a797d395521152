import type { LookupResult } from '@jianglin/contract';
import { useEffect, useState } from 'react';
import { useAppNavigation } from './useAppNavigation';
import { useRouteMutation } from './useRouteMutation';

interface Lookup {
  result: LookupResult | undefined;
  runLookup: (query: string) => Promise<unknown>;
}

/** Uses a mutation, so that callers' phone numbers stay out of the persisted query cache. */
export function useLookup(): Lookup {
  const navigation = useAppNavigation();
  const [result, setResult] = useState<LookupResult>();
  const { mutate, mutateAsync, variables } = useRouteMutation('lookUpOrders', [], (nextResult) =>
    setResult(nextResult),
  );

  // A case opened from the result may have been decided, so returning repeats the look-up.
  useEffect(
    () => navigation.addListener('focus', () => variables && mutate(variables)),
    [navigation, mutate, variables],
  );

  function runLookup(query: string): Promise<unknown> {
    setResult(undefined);
    return mutateAsync({ body: { query } });
  }

  return { result, runLookup };
}
