/** Reads "HH:MM" on a 24-hour clock. */
export const parseClockTime = (
  time: string,
): { hour: number; minute: number } => ({
  hour: Number(time.slice(0, 2)),
  minute: Number(time.slice(3, 5)),
});
