import { useEffectEvent, useLayoutEffect } from 'react';
import { listenForKeys } from './listenForKeys';

/** By the key's web name in lower case, such as "1" or "arrowleft". */
export type KeyActions = Record<string, (() => void) | undefined>;

export const useKeys = (actions: KeyActions): void => {
  const take = useEffectEvent((key: string): boolean => {
    actions[key]?.();
    return actions[key] !== undefined;
  });
  useLayoutEffect(() => listenForKeys(take), []);
};
