/** Names only: nothing of a student's cards can travel with one. */
type MeasurementEvent = 'deck_added' | 'study_opened' | 'purchase';

export type EventSink = (event: MeasurementEvent) => void;

/** Ad measurement. */
export interface Analytics {
  /** Without consent the event is dropped, not kept for later. */
  record(event: MeasurementEvent): Promise<void>;
}

export const gateAnalytics = (
  isAllowed: () => Promise<boolean>,
  sink: EventSink,
): Analytics => ({
  record: async (event) => {
    if (await isAllowed().catch(() => false)) sink(event);
  },
});
