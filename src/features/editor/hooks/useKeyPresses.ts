export interface KeyPress {
  key: string;
  shiftKey: boolean;
  /** Control, or Command on a Mac. */
  isCommand: boolean;
}

/** Returns whether it used the key. */
export type KeyHandler = (press: KeyPress) => boolean;

/** A phone hands no keys to an app; a keyboard reaches its buttons by Tab. */
export const useKeyPresses = (_onKey: KeyHandler): void => undefined;
