import { addDays, localDay, localMidnight } from '@/domain/schedule/day';
import {
  DAYS_AHEAD,
  takeSnapshot,
  type WidgetSnapshot,
  type WidgetTimeline,
} from '@/domain/widgets/snapshot';
import { listDecks } from '@/services/library/queries/decks';
import type { LibraryReader } from '@/services/library/queries/reader';

/** What Decks would say on each coming day, if nothing were studied. */
export const loadTimeline = async (
  library: LibraryReader,
): Promise<WidgetTimeline> => {
  const now = library.now();
  const firstDay = localDay(now);
  const snapshots: WidgetSnapshot[] = [];
  for (let index = 0; index < DAYS_AHEAD; index++) {
    const day = addDays(firstDay, index);
    // A job for each day, so that a screen's own query never waits for long.
    const decks = await library.read((sql) =>
      listDecks(sql, localMidnight(day)),
    );
    const snapshot = takeSnapshot(decks, day, now);
    if (!snapshot) break;
    snapshots.push(snapshot);
  }
  return { firstDay, snapshots };
};
