import type { ReactElement } from 'react';
import {
  type Day,
  formatDay,
  localDay,
  localMidnight,
} from '@/domain/schedule/day';
import { SystemPicker } from './SystemPicker';

export interface DateFieldProps {
  label: string;
  value: Day | null;
  earliest: Day;
  onChange: (day: Day) => void;
}

export const DateField = ({
  label,
  value,
  earliest,
  onChange,
}: DateFieldProps): ReactElement => (
  <SystemPicker
    mode="date"
    label={label}
    shown={value === null ? 'Choose a date' : formatDay(value)}
    start={new Date(localMidnight(Math.max(value ?? 0, earliest)))}
    minimumDate={new Date(localMidnight(earliest))}
    onPick={(date) => onChange(localDay(date.getTime()))}
  />
);
