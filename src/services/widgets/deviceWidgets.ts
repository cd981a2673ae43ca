import type { Widgets } from './widgets';

/** A browser has none; iOS and Android have their own file. */
export const deviceWidgets: Widgets | null = null;
