import { create } from 'zustand';
import type { CramCard } from '@/domain/cram/order';
import { drillMissed } from '@/domain/cram/results';
import {
  answerCard,
  beginCram,
  type CramPlan,
  type CramSession,
  cutShort,
  keepOnly,
  nextRound,
  phaseOf,
  undoLast,
} from '@/domain/cram/session';

interface CramState {
  session: CramSession | null;
  deckName: string;
  /** Starts as the deck has it, and is never saved. */
  hideOthers: boolean;
  /** Rises whenever a question is put, even the same one again. */
  turn: number;
  turnBeganAt: number;
}

/** In memory only. */
export const useCram = create<CramState>(() => ({
  session: null,
  deckName: '',
  hideOthers: false,
  turn: 0,
  turnBeganAt: 0,
}));

const newTurn = (session: CramSession): void =>
  useCram.setState(({ turn }) => ({
    session,
    turn: turn + 1,
    turnBeganAt: Date.now(),
  }));

const play = (move: (session: CramSession) => CramSession): void => {
  const { session } = useCram.getState();
  const next = session && move(session);
  if (next && next !== session) newTurn(next);
};

const askedIn = (session: CramSession): string | undefined => {
  const phase = phaseOf(session);
  return phase.kind === 'asking' ? phase.id : undefined;
};

export const cram = {
  start: (plan: CramPlan, deckName: string, hideOthers: boolean): void => {
    useCram.setState({ deckName, hideOthers });
    newTurn(beginCram(plan, Math.random));
  },
  /** Ignored unless `turn` is still up, so that one card takes one answer. */
  answer: (turn: number, isKnown: boolean): void => {
    const { turn: current, turnBeganAt } = useCram.getState();
    if (turn !== current) return;
    play((session) => answerCard(session, isKnown, Date.now() - turnBeganAt));
  },
  undo: (): void => play(undoLast),
  goOn: (): void => play((session) => nextRound(session, Math.random)),
  finish: (): void => play(cutShort),
  drill: (): void => play((session) => drillMissed(session, Math.random)),
  discard: (): void => useCram.setState({ session: null }),
  hideOthers: (hideOthers: boolean): void => useCram.setState({ hideOthers }),
  /** The card on screen stays revealed if it is still there. */
  keepOnly: (available: readonly CramCard[]): void => {
    const { session } = useCram.getState();
    if (!session) return;
    const kept = keepOnly(session, available);
    if (askedIn(kept) === askedIn(session)) useCram.setState({ session: kept });
    else newTurn(kept);
  },
};
