/**
 * A calendar date, as the epoch milliseconds of its midnight in UTC. It names
 * the same date in every time zone, so travel and summer time move nothing.
 */
export type Day = number;

export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;

/** The date that the device's calendar shows at `instant`. */
export const localDay = (instant: number): Day => {
  const date = new Date(instant);
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate());
};

/** The instant at which `day` begins on the device. */
export const localMidnight = (day: Day): number => {
  const date = new Date(day);
  return new Date(
    date.getUTCFullYear(),
    date.getUTCMonth(),
    date.getUTCDate(),
  ).getTime();
};

export const addDays = (day: Day, days: number): Day => day + days * DAY_MS;

export const daysBetween = (from: Day, to: Day): number =>
  Math.round((to - from) / DAY_MS);

/** The instant at which the day after `instant` begins on the device. */
export const nextMidnight = (instant: number): number =>
  localMidnight(addDays(localDay(instant), 1));

export const formatDay = (day: Day): string =>
  new Date(day).toLocaleDateString(undefined, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
    timeZone: 'UTC',
  });
