import { DeviceEventEmitter } from 'react-native';

interface HardwareKey {
  eventType: string;
  eventKeyAction: number;
}

const KEY_RELEASED = 1;
// Enter and Space are left to the system, which presses the focused button.
const KEYS: Record<string, string> = {
  left: 'arrowleft',
  right: 'arrowright',
  down: 'arrowdown',
};

/**
 * `take` gets a key's lower-case web name, and says whether it used it. React
 * Native reports a keyboard's or remote's arrows on Android, and none on iOS.
 */
export const listenForKeys = (take: (key: string) => boolean): (() => void) => {
  const listener = DeviceEventEmitter.addListener(
    'onHWKeyEvent',
    ({ eventType, eventKeyAction }: HardwareKey) => {
      const key = KEYS[eventType];
      if (key && eventKeyAction === KEY_RELEASED) take(key);
    },
  );
  return () => listener.remove();
};
