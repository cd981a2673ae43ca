/** A phone gives an app no say when it is closed. */
export const guardClosing = (): (() => void) => () => undefined;
