import { MOST_FORGOTTEN, type Scope } from '@/domain/cram/setup';
import { FREE_QUESTIONS } from '@/domain/quota/quota';
import { countOf } from '@/utils/countOf';

export const SCHEDULE_IS_SAFE = "Your schedule won't change";

interface ScopeWords {
  scope: Scope;
  label: string;
  hint: string;
  /** Why it holds no cards, and what to do. */
  whenEmpty: string;
}

export const SCOPES: readonly ScopeWords[] = [
  {
    scope: 'all',
    label: 'Whole deck',
    hint: 'New cards included',
    whenEmpty: 'This deck has no questions.',
  },
  {
    scope: 'new',
    label: 'Not yet studied',
    hint: 'Never graded in Study',
    whenEmpty: 'You have studied every card here. Choose other cards.',
  },
  {
    scope: 'forgotten',
    label: 'Most forgotten',
    hint: `Up to ${MOST_FORGOTTEN} most often graded Again`,
    whenEmpty: 'No card here has been graded Again yet. Choose other cards.',
  },
  {
    scope: 'images',
    label: 'Chosen images',
    hint: 'Tick the ones you need',
    whenEmpty: 'Tick at least one image.',
  },
];

export const describeLeftOut = (count: number): string =>
  `${countOf(count, 'question')} left out: the free tier studies your first ${FREE_QUESTIONS}.`;
