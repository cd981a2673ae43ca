import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Figure } from '@/components/ui/Figure';
import { Meter } from '@/components/ui/Meter';
import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import type { RoundResult } from '@/domain/cram/results';
import { describeSpan } from '@/domain/cram/setup';
import { AccuracyChart } from './AccuracyChart';

interface Props {
  results: readonly RoundResult[];
}

const describeChange = (points: number): string => {
  if (points === 0) return 'the same as the round before';
  return `${points > 0 ? 'up' : 'down'} from the round before`;
};

/** The latest round's score, the time so far, and the rounds side by side. */
export const Scorecard = ({ results }: Props): ReactElement | null => {
  const latest = results.at(-1);
  const before = results.at(-2);
  if (!latest) return null;
  const ms = results.reduce((sum, result) => sum + result.ms, 0);
  const tally = `${latest.known} of ${latest.tried} known at once`;
  return (
    <Panel>
      <Row spread>
        <Figure
          label={`First try, round ${latest.number}`}
          value={`${latest.percent}%`}
          color="gold"
        />
        <Figure label="Time taken" value={describeSpan(ms / 1000)} />
      </Row>
      {before ? (
        <AccuracyChart results={results} />
      ) : (
        <Meter label="Known at the first try" progress={latest.percent / 100} />
      )}
      <AppText kind="caption" color="textSoft">
        {before
          ? `${tally}, ${describeChange(latest.percent - before.percent)}`
          : tally}
      </AppText>
    </Panel>
  );
};
