import { expect, it } from 'vitest';
import { localMidnight } from '@/domain/schedule/day';
import { historyFromAnki, scheduleFromAnki } from './scheduleFromAnki';

const calendar = { firstDay: Date.UTC(2024, 0, 1), isFirstScheduler: false };
const review = {
  type: 2,
  queue: 2,
  due: 31,
  ivl: 9,
  factor: 2100,
  reps: 4,
  lapses: 0,
  left: 0,
  odue: 0,
  odid: 0,
  data: '',
};
const february = Date.UTC(2024, 1, 1);

it.each([
  [
    'a review',
    {},
    { state: 'review', uncappedDue: february, intervalDays: 9, ease: 2.1 },
  ],
  [
    'a filtered card',
    { due: -100_000, odid: 5, odue: 31 },
    { uncappedDue: february },
  ],
  [
    'extremes',
    { factor: 4100, ivl: 99_999 },
    { ease: 3, intervalDays: 36_500 },
  ],
  [
    'a card without history',
    { data: '{"s":3.1,"lrt":1700000000}' },
    { lastReviewedAt: 1.7e12 },
  ],
  [
    'a step of days',
    { type: 1, queue: 3, left: 2002, factor: 0 },
    {
      state: 'learning',
      step: 0,
      ease: 2.5,
      uncappedDue: localMidnight(february),
    },
  ],
  [
    'a buried step',
    { type: 1, queue: -2, left: 1001, due: 1.7e9 },
    { step: 1, uncappedDue: 1.7e12 },
  ],
  [
    'an old lapse',
    { queue: 1, due: 1.7e9, odue: 40 },
    { state: 'relearning', uncappedDue: 1.7e12 },
  ],
])('places %s', (_, changes, expected) => {
  expect(
    scheduleFromAnki({ ...review, ...changes }, [], calendar),
  ).toMatchObject(expected);
});

const entries = [
  [1, 2, -600, -60, 0, 0],
  [2, 3, 4, -600, 2500, 0],
  [3, 0, 9, 4, 2500, 4],
  [4, 3, 0, 9, 0, 3],
  [5, 2, 11, 9, 2350, 1],
];

it('keeps the answers, and drops reschedulings and previews', () => {
  expect(historyFromAnki(entries, calendar).map(Object.values)).toEqual([
    ['hard', 1, 'new', 0, 0],
    ['good', 2, 'learning', 0, 4],
    ['hard', 5, 'review', 9, 11],
  ]);
});

it("reads the first scheduler's three buttons", () => {
  const history = historyFromAnki(entries, {
    ...calendar,
    isFirstScheduler: true,
  });
  expect(history.map(({ grade }) => grade)).toEqual(['good', 'easy', 'hard']);
});
