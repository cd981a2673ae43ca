import { addDays, localMidnight } from '@/domain/schedule/day';
import { faceAfter } from '@/domain/widgets/snapshot';
import { colors } from '@/tokens/colors';
import type { Widgets } from './widgets';

const { page, text, textSoft, gold } = colors;

export const deviceWidgets: Widgets = {
  show: async ({ firstDay, snapshots }) => {
    // Loaded late: it brings in all of SwiftUI's bindings.
    const {
      countdownWidget,
    }: typeof import('./iosCountdown') = require('./iosCountdown');
    // One entry more than there are days, to say that they have run out.
    const entries = Array.from(
      { length: snapshots.length + 1 },
      (_, index) => ({
        date: new Date(localMidnight(addDays(firstDay, index))),
        props: { ...faceAfter(snapshots, index), page, text, textSoft, gold },
      }),
    );
    countdownWidget.updateTimeline(entries);
  },
};
