import { describe, expect, it } from 'vitest';
import { addDays, daysBetween, localDay, MINUTE_MS } from './day';
import { previewGrade } from './gradePreview';
import { newSchedule, nextSchedule } from './scheduler';

const now = new Date(2027, 2, 10, 15, 30).getTime();
const today = localDay(now);

const graded = (card, grades, intensity = 'normal') =>
  grades.reduce((it, grade) => nextSchedule(it, grade, intensity, now), card);

const reviewCard = (intervalDays, changes = {}) => ({
  ...newSchedule(0),
  state: 'review',
  intervalDays,
  uncappedDue: today,
  lastReviewedAt: addDays(now, -intervalDays),
  ...changes,
});

describe('learning', () => {
  it.each([
    [['again'], 1],
    [['hard'], 1],
    [['good'], 10],
    [['good', 'hard'], 10],
    [['good', 'again'], 1],
  ])('%j waits %i min and keeps the ease', (grades, minutes) => {
    expect(graded(newSchedule(0), grades)).toMatchObject({
      state: 'learning',
      uncappedDue: now + minutes * MINUTE_MS,
      ease: 2.5,
      lapses: 0,
      reps: grades.length,
    });
  });

  it.each([
    [['good', 'good'], 'normal', 1, 1],
    [['easy'], 'normal', 4, 4],
    [['good', 'good'], 'intense', 0.7, 1],
    [['easy'], 'intense', 2.8, 3],
    [['good', 'easy'], 'light', 4.8, 5],
  ])(
    '%j at %s graduates to %d days, due in %i',
    (grades, intensity, interval, wait) => {
      const card = graded(newSchedule(0), grades, intensity);
      expect(card.state).toBe('review');
      expect(card.intervalDays).toBeCloseTo(interval);
      expect(daysBetween(today, card.uncappedDue)).toBe(wait);
    },
  );
});

describe('reviewing a 10-day card', () => {
  it.each([
    ['hard', 'normal', 12, 2.35],
    ['good', 'normal', 25, 2.5],
    ['easy', 'normal', 32.5, 2.65],
    ['good', 'light', 30, 2.5],
    ['good', 'intense', 17.5, 2.5],
  ])(
    '%s at %s gives %d days and ease %d',
    (grade, intensity, interval, ease) => {
      const card = graded(reviewCard(10), [grade], intensity);
      expect(card.intervalDays).toBeCloseTo(interval);
      expect(card.ease).toBe(ease);
    },
  );

  it('charges a lapse once, however often the step is failed', () => {
    const lapsed = graded(reviewCard(10), ['again', 'again', 'hard']);
    expect(lapsed).toMatchObject({
      state: 'relearning',
      uncappedDue: now + 10 * MINUTE_MS,
      ease: 2.3,
      lapses: 1,
    });
    expect(graded(lapsed, ['good']).intervalDays).toBe(1);
    expect(graded(lapsed, ['easy']).intervalDays).toBe(2);
  });

  it.each([
    [2, 10],
    [6, 15],
  ])('after only %i days, Good gives %i', (elapsed, interval) => {
    const early = reviewCard(10, {
      lastReviewedAt: addDays(now, -elapsed),
      uncappedDue: addDays(today, 10 - elapsed),
    });
    expect(graded(early, ['good']).intervalDays).toBe(interval);
  });
});

it('stops intervals at 36,500 days', () => {
  expect(graded(reviewCard(30_000), ['easy']).intervalDays).toBe(36_500);
});

it('previews the capped wait, and says that it is capped', () => {
  const deck = {
    intensity: 'normal',
    examDate: addDays(today, 12),
    examSetOn: addDays(today, -30),
  };
  expect(
    ['again', 'hard', 'good', 'easy'].map((grade) =>
      previewGrade(reviewCard(4), grade, deck, now),
    ),
  ).toEqual([
    { wait: '10 min', isCapped: false },
    { wait: '5 days', isCapped: false },
    { wait: '10 days', isCapped: false },
    { wait: '11 days', isCapped: true },
  ]);
});
