import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

// Android says so only afterwards.
const WHEN = Platform.OS === 'ios' ? 'Will' : 'Did';

export const useKeyboardOpen = (): boolean => {
  const [isOpen, setIsOpen] = useState(false);
  useEffect(() => {
    const show = Keyboard.addListener(`keyboard${WHEN}Show`, () =>
      setIsOpen(true),
    );
    const hide = Keyboard.addListener(`keyboard${WHEN}Hide`, () =>
      setIsOpen(false),
    );
    return () => {
      show.remove();
      hide.remove();
    };
  }, []);
  return isOpen;
};
