import { NavigationContext } from '@react-navigation/native';
import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import type { LibraryReader, Reader } from '@/services/library/queries/reader';
import { useServices } from '@/state/services';

export const LIBRARY_QUERY = 'library';

export const useLibraryReader = (): LibraryReader => useServices().library;

// Unlike `useIsFocused`, this also works above the navigator.
const useIsOnScreen = (): boolean => {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const stopFocus = navigation?.addListener('focus', onChange);
      const stopBlur = navigation?.addListener('blur', onChange);
      return () => {
        stopFocus?.();
        stopBlur?.();
      };
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
};

/**
 * Reads the library, and again after every write and at midnight. A screen
 * that another one covers waits until it is back.
 */
export const useLibraryQuery = <Result>(
  key: readonly unknown[],
  query: (sql: Reader, now: number) => Promise<Result>,
  keepUnusedMs = Number.POSITIVE_INFINITY,
): UseQueryResult<Result> => {
  const library = useLibraryReader();
  return useQuery({
    queryKey: [LIBRARY_QUERY, ...key],
    queryFn: () => library.read((sql) => query(sql, library.now())),
    gcTime: keepUnusedMs,
    subscribed: useIsOnScreen(),
  });
};
