import { Platform } from 'react-native';
import { parseClockTime } from '@/utils/clockTime';
import type { Reminder } from './reminder';

const ID = 'daily-reminder';

// Loaded on first use, so that start-up does not pay for it.
const notifications = (): typeof import('expo-notifications') =>
  require('expo-notifications');

// Android shows its permission prompt only once the app has a channel.
const openChannel = async (): Promise<void> => {
  if (Platform.OS !== 'android') return;
  const { setNotificationChannelAsync, AndroidImportance } = notifications();
  await setNotificationChannelAsync(ID, {
    name: 'Daily reminder',
    importance: AndroidImportance.DEFAULT,
  });
};

/** A local notification. No push token is ever asked for. */
export const deviceReminder: Reminder = {
  notice: null,
  isPermitted: async () =>
    (await notifications().getPermissionsAsync()).granted,
  askPermission: async () => {
    await openChannel();
    const { granted } = await notifications().requestPermissionsAsync({
      ios: { allowAlert: true, allowSound: true },
    });
    return granted;
  },
  setTime: async (time) => {
    if (time === null) {
      return notifications().cancelScheduledNotificationAsync(ID);
    }
    await openChannel();
    // The same identifier replaces the earlier one.
    await notifications().scheduleNotificationAsync({
      identifier: ID,
      content: {
        title: 'Time to study',
        body: 'See what is due today.',
        sound: true,
      },
      trigger: {
        type: notifications().SchedulableTriggerInputTypes.DAILY,
        channelId: ID,
        ...parseClockTime(time),
      },
    });
  },
};
