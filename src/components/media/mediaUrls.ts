import {
  type UseQueryOptions,
  useQueries,
  useQuery,
} from '@tanstack/react-query';
import { createContext, useContext } from 'react';

type Resolve = (path: string) => Promise<string>;

/** Filled by the app, so that components know nothing of storage. */
export const MediaUrlContext = createContext<Resolve>((path) =>
  Promise.reject(new Error(`No media store to find ${path} in`)),
);

export interface MediaUrl {
  /** Undefined while it is being looked up, and if it is missing. */
  url: string | undefined;
  isMissing: boolean;
}

const lookUp = (
  resolve: Resolve,
  path: string | null,
): UseQueryOptions<string> => ({
  queryKey: ['media', path],
  queryFn: () => resolve(path ?? ''),
  enabled: path !== null,
  staleTime: Number.POSITIVE_INFINITY,
  gcTime: 30_000,
});

/** Known at once on later renders, so asking ahead avoids a blank frame. */
export const useMediaUrl = (path: string | null): MediaUrl => {
  const { data, isError } = useQuery(lookUp(useContext(MediaUrlContext), path));
  return { url: data, isMissing: isError };
};

/** The URLs that have been found so far. The list is stable until it grows. */
export const useMediaUrls = (paths: readonly string[]): string[] => {
  const resolve = useContext(MediaUrlContext);
  return useQueries({
    queries: [...new Set(paths)].map((path) => lookUp(resolve, path)),
    combine: (results) => results.flatMap(({ data }) => data ?? []),
  });
};
