import { afterEach, describe, expect, test, vi } from 'vitest';
import { addDays, localDay } from '@/domain/schedule/day';
import { DAYS_AHEAD, faceAfter } from '@/domain/widgets/snapshot';
import { addSampleDeck } from '@/testing/sampleDeck';
import { openTestLibrary } from '@/testing/testLibrary';
import { loadTimeline } from './loadTimeline';
import { createWidgetWriter } from './widgetWriter';

const NOW = new Date(2027, 2, 10, 21, 30).getTime();
const TODAY = localDay(NOW);

const dueIn = (days) => ({
  state: 'review',
  uncappedDue: addDays(TODAY, days),
  intervalDays: days + 1,
  lastReviewedAt: NOW,
});

afterEach(() => vi.useRealTimers());

describe('the days ahead', () => {
  test('count down to the nearest exam, then move to the most due', async () => {
    const library = await openTestLibrary({ now: NOW });
    await addSampleDeck(library, {
      name: 'Anatomy',
      questions: 2,
      deck: { examDate: addDays(TODAY, 2), examSetOn: TODAY },
      question: dueIn,
    });
    await addSampleDeck(library, { name: 'Rivers', questions: 25 });
    const { firstDay, snapshots } = await loadTimeline(library);
    const words = (day) => Object.values(faceAfter(snapshots, day));

    expect(firstDay).toBe(TODAY);
    expect(snapshots[0]).toEqual({
      deckName: 'Anatomy',
      daysLeft: 2,
      dueToday: 1,
      updatedAt: NOW,
    });
    expect([-1, 0, 1, 2, 3, DAYS_AHEAD].map(words)).toEqual([
      ['Anatomy', '2', 'days left', '1'],
      ['Anatomy', '2', 'days left', '1'],
      ['Anatomy', '1', 'day left', '2'],
      ['Anatomy', '', 'Exam today', '2'],
      ['Rivers', '', 'No exam date', '20'],
      ['Coverslip', '', 'Open the app to update', ''],
    ]);
  });

  test('are empty without a deck', async () => {
    const { snapshots } = await loadTimeline(await openTestLibrary());
    expect(faceAfter(snapshots, 0).daysCaption).toBe('No decks yet');
  });
});

describe('the writer', () => {
  const openWriter = async (isBusy) => {
    const library = await openTestLibrary();
    const show = vi.fn(async () => undefined);
    vi.useFakeTimers();
    return { show, ...createWidgetWriter(library, { show }, () => isBusy) };
  };

  test('writes a burst of changes once', async () => {
    const { show, noteChange, flush } = await openWriter(false);
    for (let change = 0; change < 50; change++) noteChange();
    await vi.runAllTimersAsync();
    expect(show).toHaveBeenCalledOnce();
    await flush();
    expect(show).toHaveBeenCalledOnce();
  });

  test('holds off during a session, until the app is left', async () => {
    const { show, noteChange, flush } = await openWriter(true);
    noteChange();
    await vi.runAllTimersAsync();
    expect(show).not.toHaveBeenCalled();
    await flush();
    expect(show).toHaveBeenCalledOnce();
  });

  test('tries again after a failed write', async () => {
    const { show, noteChange, flush } = await openWriter(false);
    show.mockRejectedValueOnce(new Error('Storage is full'));
    noteChange();
    await flush();
    await flush();
    expect(show).toHaveBeenCalledTimes(2);
  });
});
