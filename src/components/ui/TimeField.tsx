import type { ReactElement } from 'react';
import { parseClockTime } from '@/utils/clockTime';
import { SystemPicker } from './SystemPicker';

export interface TimeFieldProps {
  label: string;
  /** "HH:MM" on a 24-hour clock. */
  value: string;
  onChange: (time: string) => void;
}

export const TimeField = ({
  label,
  value,
  onChange,
}: TimeFieldProps): ReactElement => {
  const { hour, minute } = parseClockTime(value);
  const start = new Date();
  start.setHours(hour, minute, 0, 0);
  return (
    <SystemPicker
      mode="time"
      label={label}
      shown={start.toLocaleTimeString(undefined, {
        hour: 'numeric',
        minute: '2-digit',
      })}
      start={start}
      onPick={(date) => onChange(date.toTimeString().slice(0, 5))}
    />
  );
};
