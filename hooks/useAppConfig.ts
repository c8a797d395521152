import type { AppConfig } from '@jianglin/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useRouteQuery } from './useRouteQuery';

export function useAppConfig(): UseQueryResult<AppConfig> {
  return useRouteQuery('getAppConfig', {});
}
