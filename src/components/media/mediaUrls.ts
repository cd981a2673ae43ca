import { useQuery } from '@tanstack/react-query';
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

/** Known at once on later renders, so asking ahead avoids a blank frame. */
export const useMediaUrl = (path: string | null): MediaUrl => {
  const resolve = useContext(MediaUrlContext);
  const { data, isError } = useQuery({
    queryKey: ['media', path],
    queryFn: () => resolve(path ?? ''),
    enabled: path !== null,
    staleTime: Number.POSITIVE_INFINITY,
    gcTime: 30_000,
  });
  return { url: data, isMissing: isError };
};
