import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '@/tokens/colors';
import { AppText } from './AppText';
import { Row } from './Row';

interface Props {
  label: string;
  value: string | number;
  unit?: string;
  color?: ColorName;
  testID?: string;
}

/** A large number under its name. Put several in a spread `Row`. */
export const Figure = ({
  label,
  value,
  unit,
  color = 'text',
  testID,
}: Props): ReactElement => (
  <View accessible style={styles.figure}>
    <AppText kind="caption" color="textSoft">
      {label}
    </AppText>
    <Row style={styles.amount}>
      <AppText kind="figure" color={color} testID={testID}>
        {value}
      </AppText>
      {unit ? <AppText color="textSoft">{unit}</AppText> : null}
    </Row>
  </View>
);

const styles = StyleSheet.create({
  figure: { flexGrow: 1, maxWidth: '100%' },
  amount: { flexWrap: 'wrap', alignItems: 'baseline', rowGap: 0 },
});
