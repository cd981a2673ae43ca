import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Row';
import type { RoundResult } from '@/domain/cram/results';
import { colors } from '@/tokens/colors';
import { radius, sizes, space } from '@/tokens/scales';

interface Props {
  results: readonly RoundResult[];
}

const CHART_PT = 72;
// With more bars than this, only some have room for their words.
const MOST_LABELLED = 6;
const NO_GROWTH = { maxFontSizeMultiplier: 1.2, numberOfLines: 1 };

/** A bar for each round: the share known at the first try. */
export const AccuracyChart = ({ results }: Props): ReactElement => {
  const stride = Math.ceil(results.length / MOST_LABELLED);
  const spoken = results.map(
    ({ number, percent }) => `round ${number}, ${percent}%`,
  );
  return (
    <Row
      accessible
      role="img"
      aria-label={`Known at the first try: ${spoken.join('; ')}`}
      style={[styles.chart, stride > 1 && styles.crowded]}
    >
      {results.map(({ number, percent }) => {
        const fromLast = results.length - number;
        const isLabelled = fromLast % stride === 0;
        const color = fromLast === 0 ? 'gold' : 'textSoft';
        return (
          <View key={number} style={styles.column}>
            <View style={styles.label}>
              <AppText kind="actionSmall" color={color} {...NO_GROWTH}>
                {isLabelled ? `${percent}%` : ' '}
              </AppText>
            </View>
            <View style={styles.track}>
              <View
                style={[
                  styles.bar,
                  fromLast === 0 && styles.latest,
                  { height: `${percent}%` },
                ]}
              />
            </View>
            <View style={styles.label}>
              <AppText kind="small" color="textSoft" {...NO_GROWTH}>
                {isLabelled ? `R${number}` : ' '}
              </AppText>
            </View>
          </View>
        );
      })}
    </Row>
  );
};

const styles = StyleSheet.create({
  chart: { justifyContent: 'center' },
  crowded: { gap: space.xs, paddingHorizontal: space.sm },
  column: { flex: 1, maxWidth: 96, alignItems: 'center', gap: space.xs },
  label: { width: 2 * sizes.target, alignItems: 'center' },
  track: {
    alignSelf: 'stretch',
    height: CHART_PT,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radius.sm,
    backgroundColor: colors.highlight,
  },
  bar: { backgroundColor: colors.goldDeep },
  latest: { backgroundColor: colors.gold },
});
