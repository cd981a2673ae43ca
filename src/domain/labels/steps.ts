/** Work that pauses every few milliseconds, so that its caller can draw. */
export type Steps<Result> = Generator<void, Result>;

export const finish = <Result>(steps: Steps<Result>): Result => {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
};
