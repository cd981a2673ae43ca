import AsyncStorage from '@react-native-async-storage/async-storage';
import { createElement, type ReactElement } from 'react';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
} from 'react-native-android-widget';
import { daysBetween, localDay } from '@/domain/schedule/day';
import { faceAfter, type WidgetTimeline } from '@/domain/widgets/snapshot';
import { AndroidCountdown } from './AndroidCountdown';
import type { Widgets } from './widgets';

const STORAGE_KEY = 'widgetTimeline';
const SMALL = 'CountdownSmall';
const MEDIUM = 'CountdownMedium';

const drawToday = async ({ widgetName }: WidgetInfo): Promise<ReactElement> => {
  const stored = await AsyncStorage.getItem(STORAGE_KEY);
  const { firstDay, snapshots }: WidgetTimeline = stored
    ? JSON.parse(stored)
    : { firstDay: 0, snapshots: [] };
  return createElement(AndroidCountdown, {
    face: faceAfter(snapshots, daysBetween(firstDay, localDay(Date.now()))),
    isMedium: widgetName === MEDIUM,
  });
};

// On import, because Android runs the bundle for this without any screen.
registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) =>
  renderWidget(await drawToday(widgetInfo)),
);

export const deviceWidgets: Widgets = {
  show: async (timeline) => {
    await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(timeline));
    for (const widgetName of [SMALL, MEDIUM]) {
      await requestWidgetUpdate({ widgetName, renderWidget: drawToday });
    }
  },
};
