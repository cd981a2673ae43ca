/** The daily reminder to study. */
export interface Reminder {
  /** What Settings must say about this device's reminders. */
  notice: string | null;
  isPermitted(): Promise<boolean>;
  /** Shows the system's prompt, if it has not been answered. */
  askPermission(): Promise<boolean>;
  /** Replaces the reminder with one at "HH:MM"; null removes it. */
  setTime(time: string | null): Promise<void>;
}
