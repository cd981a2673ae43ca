import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { addDays, daysBetween, localDay, localMidnight } from './day';
import { effectiveDue } from './examCap';
import {
  GRADES,
  MAX_EASE,
  MIN_EASE,
  newSchedule,
  nextSchedule,
} from './scheduler';

const HOUR_MS = 3_600_000;
// The weeks after it hold a change of summer time in each zone that has one.
const START = Date.UTC(2027, 2, 1, 12);
// Santiago skips midnight itself; Lord Howe shifts 30 min.
const ZONES = [
  'UTC',
  'America/New_York',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Asia/Kathmandu',
];

const grade = fc.constantFrom(...GRADES);
const intensity = fc.constantFrom('light', 'normal', 'intense');
// Negative hours set the clock back.
const reviews = fc.array(
  fc.record({ grade, hours: fc.integer({ min: -50, max: 400 }) }),
  { minLength: 1, maxLength: 25 },
);

const play = (history, level) => {
  let now = START;
  let card = newSchedule(START);
  return history.map(({ grade, hours }) => {
    now += hours * HOUR_MS;
    card = nextSchedule(card, grade, level, now);
    return { card, now };
  });
};

const examIn = (days, setOn) => ({
  examDate: addDays(setOn, days),
  examSetOn: setOn,
});

afterAll(() => vi.unstubAllEnvs());

describe.each(ZONES)('in %s', (zone) => {
  beforeAll(() => vi.stubEnv('TZ', zone));

  it('every day begins on itself', () => {
    expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toMatch(
      zone.slice(0, 8),
    );
    for (let days = 0; days < 366; days += 1) {
      const day = addDays(localDay(START), days);
      expect(localDay(localMidnight(day))).toBe(day);
      expect(localDay(localMidnight(day) - 1)).toBe(addDays(day, -1));
    }
  });

  it('ease stays in range', () => {
    fc.assert(
      fc.property(reviews, intensity, (history, level) =>
        play(history, level).every(
          ({ card }) => card.ease >= MIN_EASE && card.ease <= MAX_EASE,
        ),
      ),
    );
  });

  it('before exam day, a review falls between tomorrow and the exam', () => {
    fc.assert(
      fc.property(reviews, intensity, fc.nat(90), (history, level, days) => {
        const exam = examIn(days + 1, localDay(START));
        for (const { card, now } of play(history, level)) {
          const today = localDay(now);
          if (card.state !== 'review' || today >= exam.examDate) continue;
          const due = effectiveDue(card, exam, today);
          expect(due).toBeLessThanOrEqual(exam.examDate);
          expect(due).toBeGreaterThan(today);
        }
      }),
    );
  });

  it('an early review never earns more than the same grade on time', () => {
    fc.assert(
      fc.property(
        reviews,
        intensity,
        grade,
        fc.nat(),
        (history, level, last, pick) => {
          const { card, now } = play(
            [...history, { grade: 'easy', hours: 1 }],
            level,
          ).at(-1);
          const onTime = localMidnight(card.uncappedDue);
          const early = now + (pick % (onTime - now));
          expect(
            nextSchedule(card, last, level, early).intervalDays,
          ).toBeLessThanOrEqual(
            nextSchedule(card, last, level, onTime).intervalDays,
          );
        },
      ),
    );
  });

  it('no card moves until the exam has passed; then the cap is lifted', () => {
    fc.assert(
      fc.property(reviews, intensity, fc.nat(40), (history, level, days) => {
        const { card, now } = play(history, level).at(-1);
        const exam = examIn(days, localDay(now));
        const dueOn = (day) =>
          effectiveDue(card, exam, addDays(exam.examSetOn, day));
        for (let day = 1; day <= days; day += 1)
          expect(dueOn(day)).toBe(dueOn(0));
        expect(dueOn(days + 1)).toBe(card.uncappedDue);
      }),
    );
  });
});

it.each([
  [1, 1],
  [2, 1],
  [5, 4],
  [30, 27],
])('with the exam %i days off, a distant card is due in %i', (days, wait) => {
  const today = localDay(START);
  const card = {
    state: 'review',
    uncappedDue: addDays(today, 50),
    lastReviewedAt: addDays(START, -20),
  };
  expect(
    daysBetween(today, effectiveDue(card, examIn(days, today), today)),
  ).toBe(wait);
});
