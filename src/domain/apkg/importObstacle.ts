import {
  FREE_IMPORT_GAP_DAYS,
  FREE_QUESTIONS,
  nextImportAt,
  questionsLeft,
  type Usage,
} from '@/domain/quota/quota';
import { formatDay, localDay } from '@/domain/schedule/day';

export interface ImportObstacle {
  /** What the paid tier would lift. */
  reason: 'apkg' | 'questions';
  title: string;
  message: string;
}

/** Why no package can be imported now; null if one can. */
export const importObstacle = (
  usage: Usage,
  now: number,
): ImportObstacle | null => {
  const allowedAt = nextImportAt(usage, now);
  if (allowedAt !== null) {
    const time = new Date(allowedAt).toLocaleTimeString(undefined, {
      hour: 'numeric',
      minute: '2-digit',
    });
    return {
      reason: 'apkg',
      title: 'Free import used',
      message: `The free tier allows one apkg import every ${FREE_IMPORT_GAP_DAYS} days. Your next is on ${formatDay(localDay(allowedAt))}, from ${time}.`,
    };
  }
  if (questionsLeft(usage) > 0) return null;
  return {
    reason: 'questions',
    title: 'No room for more questions',
    message: `The free tier holds ${FREE_QUESTIONS} questions. Delete some, or upgrade.`,
  };
};
