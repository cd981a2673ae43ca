import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useState } from 'react';
import { Platform } from 'react-native';
import { colors } from '@/tokens/colors';
import { Dialog } from './Dialog';
import { PillButton } from './PillButton';

interface Props {
  label: string;
  /** The value, in words. */
  shown: string;
  mode: 'date' | 'time';
  start: Date;
  minimumDate?: Date;
  onPick: (date: Date) => void;
}

/** A button that opens the phone's own calendar or clock. */
export const SystemPicker = ({
  label,
  shown,
  mode,
  start,
  minimumDate,
  onPick,
}: Props): ReactElement => {
  // iOS only: what its picker shows, until Done.
  const [browsed, setBrowsed] = useState<Date | null>(null);

  const choose = (date: Date): void => {
    setBrowsed(null);
    onPick(date);
  };
  const open = (): void => {
    if (Platform.OS === 'ios') setBrowsed(start);
    else {
      DateTimePickerAndroid.open({
        mode,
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
        icon={mode === 'date' ? Calendar : Clock}
        onPress={open}
      />
      {browsed ? (
        <Dialog
          title={label}
          onClose={() => setBrowsed(null)}
          footer={<PillButton label="Done" onPress={() => choose(browsed)} />}
        >
          <DateTimePicker
            mode={mode}
            value={browsed}
            minimumDate={minimumDate}
            display={mode === 'date' ? 'inline' : 'spinner'}
            themeVariant="dark"
            accentColor={colors.gold}
            onValueChange={(_, date) => setBrowsed(date)}
          />
        </Dialog>
      ) : null}
    </>
  );
};
