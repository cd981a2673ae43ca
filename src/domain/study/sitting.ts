import type { Grade, Schedule } from '@/domain/library/records';
import { type Chain, chainItems } from '@/utils/chain';

/** A question on a minute step. */
interface Step {
  id: string;
  dueAt: number;
}

/** What is left to study today. */
export interface DayQueue {
  /** Reviews, then the day's new questions. */
  line: readonly string[];
  /** Soonest first. */
  steps: readonly Step[];
}

/** A stored grade, with what it takes to undo it. */
export interface Graded {
  questionId: string;
  logId: string;
  grade: Grade;
  before: Schedule;
  after: Schedule;
}

/** One visit to Study. A grade never copies or searches the line. */
export interface Sitting extends DayQueue {
  position: number;
  /** Null once nothing is left. */
  currentId: string | null;
  /** Rises whenever a question is put, even the same one again. */
  turn: number;
  /** Those of `steps` that were graded in this sitting. */
  repeats: readonly string[];
  done: number;
  /** Questions whose first grade was not Again. */
  correct: number;
  grades: Chain<Graded & { isFirst: boolean }>;
}

const nextInTurn = (
  { line, position, steps }: Sitting,
  now: number,
  justSeen?: string,
): string | null => {
  const [soonest, second] = steps;
  if (soonest && soonest.dueAt <= now) return soonest.id;
  const early = soonest?.id === justSeen && second ? second : soonest;
  return line[position] ?? early?.id ?? null;
};

/** Takes a freshly read queue. The question on screen stays if it is in it. */
export const withQueue = (
  sitting: Sitting,
  queue: DayQueue,
  now: number,
): Sitting => {
  const { currentId } = sitting;
  const graded = new Set(chainItems(sitting.grades).map((g) => g.questionId));
  const others = queue.line.filter((id) => id !== currentId);
  const isInLine = currentId !== null && others.length < queue.line.length;
  const next: Sitting = {
    ...sitting,
    line: isInLine ? [currentId, ...others] : others,
    position: 0,
    steps: queue.steps,
    repeats: queue.steps.map(({ id }) => id).filter((id) => graded.has(id)),
  };
  if (isInLine || queue.steps.some(({ id }) => id === currentId)) return next;
  return { ...next, currentId: nextInTurn(next, now), turn: next.turn + 1 };
};

export const EMPTY_SITTING: Sitting = {
  line: [],
  steps: [],
  position: 0,
  currentId: null,
  turn: 0,
  repeats: [],
  done: 0,
  correct: 0,
  grades: null,
};

export const afterGrade = (
  sitting: Sitting,
  graded: Graded,
  now: number,
): Sitting => {
  const { questionId: id, after, grade } = graded;
  const isFirst = !sitting.repeats.includes(id);
  const steps = sitting.steps.filter((step) => step.id !== id);
  const repeats = sitting.repeats.filter((other) => other !== id);
  if (after.state !== 'review') {
    const later = steps.findIndex((step) => step.dueAt > after.uncappedDue);
    const step = { id, dueAt: after.uncappedDue };
    steps.splice(later < 0 ? steps.length : later, 0, step);
    repeats.push(id);
  }
  const next: Sitting = {
    ...sitting,
    steps,
    repeats,
    position: sitting.position + Number(sitting.line[sitting.position] === id),
    turn: sitting.turn + 1,
    done: sitting.done + Number(isFirst),
    correct: sitting.correct + Number(isFirst && grade !== 'again'),
    grades: { last: { ...graded, isFirst }, earlier: sitting.grades },
  };
  return { ...next, currentId: nextInTurn(next, now, id) };
};

/** Asks the last graded question again, from the queue as it stands undone. */
export const afterUndo = (
  sitting: Sitting,
  queue: DayQueue,
  now: number,
): Sitting => {
  if (!sitting.grades) return sitting;
  const { last, earlier } = sitting.grades;
  const undone: Sitting = {
    ...sitting,
    currentId: last.questionId,
    turn: sitting.turn + 1,
    done: sitting.done - Number(last.isFirst),
    correct: sitting.correct - Number(last.isFirst && last.grade !== 'again'),
    grades: earlier,
  };
  return withQueue(undone, queue, now);
};

/** Questions still to be graded for the first time in this sitting. */
export const unseenCount = (sitting: Sitting): number =>
  sitting.line.length -
  sitting.position +
  (sitting.steps.length - sitting.repeats.length);

/** The questions that may come next, likeliest first. */
export const likelyNext = (sitting: Sitting): string[] => {
  const { line, position, steps, currentId } = sitting;
  return [
    ...line.slice(position, position + 3),
    ...steps.slice(0, 2).map(({ id }) => id),
  ].filter((id) => id !== currentId);
};
