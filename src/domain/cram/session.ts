import { type CramCard, dealRound, type Random } from './order';
import {
  answerRound,
  narrowRound,
  newRound,
  type Round,
  roundProgress,
  unanswerRound,
  upcoming,
} from './round';

export const MAX_ROUNDS = 20;
/** A card left up for longer means that the phone was put down. */
const LONGEST_LOOK_MS = 120_000;

export interface CramPlan {
  deckId: string;
  cards: readonly CramCard[];
  roundsTotal: number;
  isByImage: boolean;
}

/** It holds ids and answers only: nothing here can name a schedule. */
export interface CramSession extends CramPlan {
  earlierRounds: readonly Round[];
  round: Round;
  /** Finished by choice, before the last round was through. */
  isCutShort: boolean;
}

export type CramPhase =
  | { kind: 'asking'; id: string; next: string[] }
  | { kind: 'break' }
  | { kind: 'summary' };

export const roundCurrent = (cram: CramSession): number =>
  cram.earlierRounds.length + 1;

export const phaseOf = (cram: CramSession): CramPhase => {
  if (cram.isCutShort || cram.cards.length === 0) return { kind: 'summary' };
  const [id, ...next] = upcoming(cram.round, 4);
  if (id !== undefined) return { kind: 'asking', id, next };
  return { kind: roundCurrent(cram) < cram.roundsTotal ? 'break' : 'summary' };
};

/** From 0 to 1, over all rounds. */
export const cramProgress = (cram: CramSession): number =>
  (cram.earlierRounds.length + roundProgress(cram.round)) / cram.roundsTotal;

export const lastAnswered = (cram: CramSession): string | undefined =>
  (cram.round.answers ?? cram.earlierRounds.at(-1)?.answers)?.last.id;

export const beginCram = (
  plan: CramPlan,
  random: Random,
  justSeen?: string,
): CramSession => ({
  ...plan,
  earlierRounds: [],
  round: newRound(dealRound(plan.cards, plan.isByImage, random, justSeen)),
  isCutShort: false,
});

export const answerCard = (
  cram: CramSession,
  isKnown: boolean,
  ms: number,
): CramSession => {
  if (phaseOf(cram).kind !== 'asking') return cram;
  const look = Math.max(0, Math.min(ms, LONGEST_LOOK_MS));
  return { ...cram, round: answerRound(cram.round, isKnown, look) };
};

export const nextRound = (cram: CramSession, random: Random): CramSession => {
  if (phaseOf(cram).kind !== 'break') return cram;
  return {
    ...beginCram(cram, random, lastAnswered(cram)),
    earlierRounds: [...cram.earlierRounds, cram.round],
  };
};

export const cutShort = (cram: CramSession): CramSession => ({
  ...cram,
  isCutShort: true,
});

export const canUndo = (cram: CramSession): boolean =>
  cram.cards.length > 0 &&
  (cram.isCutShort || lastAnswered(cram) !== undefined);

/** Takes back an early finish, or else the last answer of whichever round. */
export const undoLast = (cram: CramSession): CramSession => {
  if (cram.isCutShort) return { ...cram, isCutShort: false };
  const previous = cram.earlierRounds.at(-1);
  if (cram.round.answers || !previous) {
    return { ...cram, round: unanswerRound(cram.round) };
  }
  const earlierRounds = cram.earlierRounds.slice(0, -1);
  return { ...cram, earlierRounds, round: unanswerRound(previous) };
};

/** Drops the cards that are no longer among `available`, from every round. */
export const keepOnly = (
  cram: CramSession,
  available: readonly CramCard[],
): CramSession => {
  if (available === cram.cards) return cram;
  const kept = new Set(available.map(({ id }) => id));
  const cards = cram.cards.filter(({ id }) => kept.has(id));
  if (cards.length === cram.cards.length) return cram;
  return {
    ...cram,
    cards,
    earlierRounds: cram.earlierRounds.map((round) => narrowRound(round, kept)),
    round: narrowRound(cram.round, kept),
  };
};
