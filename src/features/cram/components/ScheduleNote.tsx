import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Glyph } from '@/components/ui/Glyph';
import { Row } from '@/components/ui/Row';

interface Props {
  words: string;
}

export const ScheduleNote = ({ words }: Props): ReactElement => (
  <Row style={styles.note}>
    <Glyph icon={CalendarCheck} color="textSoft" size={16} />
    <AppText kind="caption" color="textSoft" style={styles.words}>
      {words}
    </AppText>
  </Row>
);

const styles = StyleSheet.create({
  note: { justifyContent: 'center' },
  words: { flexShrink: 1 },
});
