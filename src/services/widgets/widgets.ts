import type { WidgetTimeline } from '@/domain/widgets/snapshot';

/** The home screen's widgets, which go on reading with the app closed. */
export interface Widgets {
  show(timeline: WidgetTimeline): Promise<void>;
}
