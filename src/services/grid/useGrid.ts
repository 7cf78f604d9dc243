import { QueryClient, useQuery } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import type { z } from 'zod';
import { lenientSnapshotSchema } from '../../../domain/grid/lenientSnapshot';
import { MINUTE_MS } from '../../../domain/grid/time';
import { gridListSchema, type GridList, type GridSnapshot } from '../../../domain/grid/wire';
import type { Api, ApiError, ApiFailure } from '../api/Api';
import { onForeground } from '../clock';
import { perApp, useServices } from '../Services';
import { readCached, writeCached } from './gridCache';

const REFRESH_EVERY_MS = 5 * MINUTE_MS;

/** The newest response that the device has, and how the attempts to get a newer one are going. */
export interface Live<Body> {
  response: Body | null;
  /** There is nothing to show yet, but there may be soon. */
  isLoading: boolean;
  isRefreshing: boolean;
  /** Stays true during a retry, until one succeeds. */
  lastRefreshFailed: boolean;
  failure: ApiFailure | null;
  /** The response is shown, but will be gone once the app closes. */
  couldNotKeep: boolean;
  refresh(): Promise<unknown>;
}

const useQueryClient = perApp(
  () =>
    new QueryClient({
      // Retries would keep the reader waiting past the 10-second timeout.
      defaultOptions: { queries: { retry: false, networkMode: 'always', gcTime: Infinity } },
    }),
);

export function useGridList(isFocused: boolean): Live<GridList> {
  return useLive('list', gridListSchema, isFocused, (api) => api.getGridList());
}

export function useGridSnapshot(gridId: string, isFocused: boolean): Live<GridSnapshot> {
  // In upper case, no `gridId` can equal the list's key.
  const key = gridId.toUpperCase();
  return useLive(key, lenientSnapshotSchema, isFocused, (api) => api.getGrid(key));
}

/**
 * Gives the cached response at once, and asks the server whenever the screen comes into view. Nothing
 * here compares times, so a wrong clock can neither hold back a refresh nor outrank its response.
 */
function useLive<Body>(
  key: string,
  schema: z.ZodType<Body>,
  isFocused: boolean,
  request: (api: Api) => Promise<Body>,
): Live<Body> {
  const services = useServices();
  const client = useQueryClient();

  const cached = useQuery(
    {
      queryKey: ['cached', key],
      queryFn: () => readCached(services, key, schema),
      staleTime: 'static',
    },
    client,
  );
  const fetched = useQuery<{ response: Body; isKept: boolean }, ApiError>(
    {
      queryKey: ['fetched', key],
      async queryFn() {
        const response = await request(services.api).catch((error: unknown) => {
          services.logger.logError(`Refreshing grid ${key}`, error);
          throw error;
        });
        return { response, isKept: await writeCached(services, key, response) };
      },
      subscribed: isFocused,
      refetchOnMount: 'always',
      refetchInterval: REFRESH_EVERY_MS,
    },
    client,
  );

  const { data, refetch } = fetched;
  const refresh = useCallback(() => refetch({ cancelRefetch: false }), [refetch]);
  useEffect(() => (isFocused ? onForeground(refresh) : undefined), [isFocused, refresh]);

  const response = data?.response ?? cached.data ?? null;
  return {
    response,
    isLoading: response === null && (cached.isPending || fetched.isPending),
    isRefreshing: fetched.isFetching,
    // A query that has never succeeded forgets its error while it tries again.
    lastRefreshFailed: data ? fetched.isError : fetched.errorUpdateCount > 0,
    failure: fetched.error?.failure ?? null,
    couldNotKeep: data?.isKept === false,
    refresh,
  };
}
