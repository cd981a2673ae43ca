import type { Reminder } from './reminder';

export const deviceReminder: Reminder = {
  notice: 'Only the phone app can ring. A browser cannot.',
  isPermitted: async () => true,
  askPermission: async () => true,
  setTime: async () => undefined,
};
