import type { EventSink } from './analytics';

const KEY = 'measurementEvents';

/** Keeps the events in an array for the life of the tab, and sends none. */
export const eventSink: EventSink = (event) => {
  const events = JSON.parse(sessionStorage.getItem(KEY) ?? '[]');
  sessionStorage.setItem(KEY, JSON.stringify([...events, event]));
};
