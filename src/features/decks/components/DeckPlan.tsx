import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Choices } from '@/components/ui/Choices';
import { DateField } from '@/components/ui/DateField';
import { Panel } from '@/components/ui/Panel';
import { RoundButton } from '@/components/ui/RoundButton';
import { Row } from '@/components/ui/Row';
import type { Deck } from '@/domain/library/records';
import type { Day } from '@/domain/schedule/day';
import { setDeckOptions, setExamDate } from '@/services/library/commands/decks';
import { showProblem } from '@/state/prompts';
import { useServices } from '@/state/services';
import { space } from '@/tokens/scales';

const INTENSITIES = [
  { value: 'light', label: 'Light' },
  { value: 'normal', label: 'Normal' },
  { value: 'intense', label: 'Intense' },
] as const;

const INTENSITY_HINTS = {
  light: 'Reviews come 20% later.',
  normal: 'The usual gaps between reviews.',
  intense: 'Reviews come 30% sooner.',
};

interface Props {
  deck: Deck;
  today: Day;
}

export const DeckPlan = ({ deck, today }: Props): ReactElement => {
  const { library } = useServices();
  const changeExam = (day: Day | null): Promise<void> =>
    setExamDate(library, deck.id, day).catch(showProblem);
  return (
    <Panel>
      <View style={styles.setting}>
        <AppText kind="caption" color="textSoft">
          Exam date
        </AppText>
        <Row>
          <View style={styles.date}>
            <DateField
              label="Exam date"
              value={deck.examDate}
              earliest={today}
              onChange={changeExam}
            />
          </View>
          {deck.examDate === null ? null : (
            <RoundButton
              icon={X}
              label="Clear the date"
              fill="quiet"
              onPress={() => changeExam(null)}
            />
          )}
        </Row>
      </View>
      <View style={styles.setting}>
        <Row spread>
          <AppText kind="caption" color="textSoft">
            Review intensity
          </AppText>
          <AppText kind="small" color="textSoft">
            {INTENSITY_HINTS[deck.intensity]}
          </AppText>
        </Row>
        <Choices
          label="Review intensity"
          options={INTENSITIES}
          value={deck.intensity}
          onChange={(intensity) =>
            setDeckOptions(library, deck.id, { intensity }).catch(showProblem)
          }
        />
      </View>
    </Panel>
  );
};

const styles = StyleSheet.create({
  setting: { gap: space.sm },
  date: { flex: 1 },
});
