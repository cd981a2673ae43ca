import type { ReactElement } from 'react';
import { StyleSheet, type TextProps } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { clockTime } from '@/domain/answers/waveform';

interface Props extends Pick<TextProps, 'role'> {
  atMs: number;
  totalMs: number;
}

export const TimeReadout = ({ atMs, totalMs, role }: Props): ReactElement => (
  <AppText
    role={role}
    kind="small"
    color="textSoft"
    maxFontSizeMultiplier={1.4}
    style={styles.time}
  >
    {clockTime(atMs)} / {clockTime(totalMs)}
  </AppText>
);

const styles = StyleSheet.create({
  time: { fontVariant: ['tabular-nums'] },
});
