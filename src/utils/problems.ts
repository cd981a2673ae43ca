/** A failure whose message is written for the student. */
export class Problem extends Error {}

const FULL_DISK =
  /disk is full|no space left|enough space|out of space|ENOSPC|QuotaExceeded|SQLITE_FULL/i;

export const isDiskFull = (error: unknown): boolean =>
  FULL_DISK.test(String(error));

/** A sentence to show for anything thrown. */
export const describeProblem = (error: unknown): string => {
  if (error instanceof Problem) return error.message;
  if (isDiskFull(error)) {
    return 'Storage is full. Free some space and try again. Everything already saved is safe.';
  }
  const cause = error instanceof Error ? error.message : String(error);
  return `That did not work (${cause}). Try again.`;
};
