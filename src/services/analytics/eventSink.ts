import type { EventSink } from './analytics';

/** No vendor is linked, so even an allowed event goes nowhere. */
export const eventSink: EventSink = () => undefined;
