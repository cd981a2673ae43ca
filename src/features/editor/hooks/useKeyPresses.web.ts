import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { usePrompts } from '@/state/prompts';
import type { KeyHandler } from './useKeyPresses';

export const useKeyPresses = (onKey: KeyHandler): void => {
  const navigation = useNavigation();
  const listen = useEffectEvent((event: KeyboardEvent) => {
    const isAsking = usePrompts.getState().confirmations.length > 0;
    if (isAsking || event.altKey || !navigation.isFocused()) return;
    const { key, shiftKey, ctrlKey, metaKey } = event;
    const isUsed = onKey({ key, shiftKey, isCommand: ctrlKey || metaKey });
    if (isUsed) event.preventDefault();
  });
  useEffect(() => {
    const onKeyDown = (event: KeyboardEvent): void => listen(event);
    window.addEventListener('keydown', onKeyDown);
    return () => window.removeEventListener('keydown', onKeyDown);
  }, []);
};
