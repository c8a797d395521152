import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { AppScreen } from './AppScreen';
import { getShownData, QueryView } from './QueryView';

interface QueryScreenProps<Data> {
  title: string;
  query: UseQueryResult<Data>;
  /** Draws the whole screen, so that its header and footer can depend on the data. */
  children: (data: Data) => ReactNode;
}

export function QueryScreen<Data>({ title, query, children }: QueryScreenProps<Data>): ReactNode {
  const data = getShownData(query);
  if (data !== undefined) return children(data);
  return (
    <AppScreen title={title}>
      <QueryView query={query}>{() => null}</QueryView>
    </AppScreen>
  );
}
