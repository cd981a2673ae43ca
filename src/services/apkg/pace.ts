export interface Watcher {
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?(progress: number): void;
}

export class Cancelled extends Error {}

/** Keeps the screen alive during a long job, and lets the student stop it. */
export interface Pace {
  /** True once the screen has waited long enough. */
  isDue(): boolean;
  /** Gives the screen a turn if one is due. Throws `Cancelled`. */
  step(done?: number): Promise<void>;
  /** For a stage of this job, whose own progress runs from 0 to 1. */
  between(from: number, to: number): Pace;
}

const TURN_MS = 50;

export const startPace = ({ signal, onProgress }: Watcher): Pace => {
  let lastTurn = performance.now();
  let progress = 0;
  const isDue = (): boolean => performance.now() - lastTurn > TURN_MS;
  const stage = (start: number, length: number): Pace => ({
    isDue,
    between: (from, to) => stage(start + from * length, (to - from) * length),
    step: async (done = 0) => {
      progress = Math.max(progress, start + done * length);
      if (isDue()) {
        onProgress?.(progress);
        await new Promise((resolve) => setTimeout(resolve, 0));
        lastTurn = performance.now();
      }
      if (signal?.aborted) throw new Cancelled();
    },
  });
  return stage(0, 1);
};
