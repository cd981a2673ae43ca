export interface History<Step> {
  past: Step[];
  present: Step;
  future: Step[];
}

export const startHistory = <Step>(present: Step): History<Step> => ({
  past: [],
  present,
  future: [],
});

export const record = <Step>(
  { past, present }: History<Step>,
  next: Step,
): History<Step> => ({ past: [...past, present], present: next, future: [] });

export const undo = <Step>(history: History<Step>): History<Step> => {
  const { past, present, future } = history;
  const previous = past.at(-1);
  if (previous === undefined) return history;
  return {
    past: past.slice(0, -1),
    present: previous,
    future: [present, ...future],
  };
};

export const redo = <Step>(history: History<Step>): History<Step> => {
  const [next, ...future] = history.future;
  if (next === undefined) return history;
  return { past: [...history.past, history.present], present: next, future };
};

/** Changes every step, as if it had been so all along. */
export const rewrite = <Step>(
  { past, present, future }: History<Step>,
  change: (step: Step) => Step,
): History<Step> => ({
  past: past.map(change),
  present: change(present),
  future: future.map(change),
});
