import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import Calendar from 'lucide-react-native/icons/calendar';
import { type ReactElement, useState } from 'react';
import { Platform } from 'react-native';
import {
  type Day,
  formatDay,
  localDay,
  localMidnight,
} from '@/domain/schedule/day';
import { colors } from '@/tokens/colors';
import { Dialog } from './Dialog';
import { PillButton } from './PillButton';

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
}: DateFieldProps): ReactElement => {
  // iOS only: what its calendar shows, until Done.
  const [browsed, setBrowsed] = useState<Date | null>(null);
  const minimumDate = new Date(localMidnight(earliest));
  const shown = value === null ? 'Choose a date' : formatDay(value);

  const choose = (date: Date): void => {
    setBrowsed(null);
    onChange(localDay(date.getTime()));
  };
  const open = (): void => {
    const start = new Date(localMidnight(Math.max(value ?? 0, earliest)));
    if (Platform.OS === 'ios') setBrowsed(start);
    else {
      DateTimePickerAndroid.open({
        value: start,
        minimumDate,
        onValueChange: (_, date) => choose(date),
      });
    }
  };

  return (
    <>
      <PillButton
        label={shown}
        aria-label={`${label}, ${shown}`}
        tone="outlined"
        icon={Calendar}
        onPress={open}
      />
      {browsed ? (
        <Dialog
          title={label}
          onClose={() => setBrowsed(null)}
          footer={<PillButton label="Done" onPress={() => choose(browsed)} />}
        >
          <DateTimePicker
            value={browsed}
            minimumDate={minimumDate}
            display="inline"
            themeVariant="dark"
            accentColor={colors.gold}
            onValueChange={(_, date) => setBrowsed(date)}
          />
        </Dialog>
      ) : null}
    </>
  );
};
