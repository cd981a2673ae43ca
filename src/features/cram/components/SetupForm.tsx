import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Choices } from '@/components/ui/Choices';
import { Page } from '@/components/ui/Page';
import { Panel } from '@/components/ui/Panel';
import { PillButton } from '@/components/ui/PillButton';
import type { CramPlan } from '@/domain/cram/session';
import {
  type CramPool,
  chooseCards,
  describeSpan,
  type PoolCard,
  type Scope,
  SECONDS_PER_CARD,
} from '@/domain/cram/setup';
import { useForgotten } from '@/hooks/useCramDeck';
import { space } from '@/tokens/scales';
import { countOf } from '@/utils/countOf';
import { describeProblem } from '@/utils/problems';
import { ImageChoices } from './ImageChoices';
import { RoundsStepper } from './RoundsStepper';
import { ScheduleNote } from './ScheduleNote';
import { ScopeChoices } from './ScopeChoices';
import { describeLeftOut, SCHEDULE_IS_SAFE, SCOPES } from './setupWords';

interface Props {
  header: ReactNode;
  deckId: string;
  pool: CramPool;
  /** The pool is being read again. */
  isStale: boolean;
  onStart: (plan: CramPlan) => void;
}

const ORDERS = [
  { value: false, label: 'Shuffled' },
  { value: true, label: 'Image by image' },
];

export const SetupForm = ({
  header,
  deckId,
  pool,
  isStale,
  onStart,
}: Props): ReactElement => {
  const [roundsTotal, setRoundsTotal] = useState(1);
  const [scope, setScope] = useState<Scope>('all');
  const [imageIds, setImageIds] = useState<ReadonlySet<string | null>>(
    new Set(),
  );
  const [isByImage, setIsByImage] = useState(false);
  const { data: forgottenIds, error } = useForgotten(
    deckId,
    scope === 'forgotten',
  );
  const choices = useMemo(() => {
    const narrow = (scope: Scope): readonly PoolCard[] =>
      chooseCards(pool.cards, {
        scope,
        imageIds,
        forgottenIds: forgottenIds ?? [],
      });
    return {
      all: narrow('all'),
      new: narrow('new'),
      images: narrow('images'),
      forgotten: forgottenIds ? narrow('forgotten') : undefined,
    };
  }, [pool, imageIds, forgottenIds]);
  const cards = choices[scope];
  const count = cards?.length ?? 0;
  const whenEmpty = SCOPES.find((words) => words.scope === scope)?.whenEmpty;
  const time = describeSpan(count * roundsTotal * SECONDS_PER_CARD);

  return (
    <Page
      header={header}
      footer={
        <>
          {error ? (
            <Banner tone="danger" message={describeProblem(error)} />
          ) : null}
          {cards?.length === 0 && whenEmpty ? (
            <Banner message={whenEmpty} />
          ) : (
            <AppText kind="name" centered aria-live="polite">
              {cards
                ? `${countOf(count, 'card')} · ${countOf(roundsTotal, 'round')} · about ${time}`
                : 'Counting cards'}
            </AppText>
          )}
          <ScheduleNote words={SCHEDULE_IS_SAFE} />
          <PillButton
            label="Start"
            size="large"
            busy={isStale}
            disabled={count === 0}
            onPress={() =>
              cards && onStart({ deckId, cards, roundsTotal, isByImage })
            }
          />
        </>
      }
    >
      {pool.leftOut > 0 ? (
        <Banner message={describeLeftOut(pool.leftOut)} />
      ) : null}
      <RoundsStepper rounds={roundsTotal} onChange={setRoundsTotal} />
      <Panel style={styles.cards}>
        <ScopeChoices
          value={scope}
          counts={{
            all: choices.all.length,
            new: choices.new.length,
            forgotten: choices.forgotten?.length,
            images: choices.images.length || undefined,
          }}
          onChange={setScope}
        />
        {scope === 'images' ? (
          <ImageChoices
            cards={pool.cards}
            chosen={imageIds}
            onChange={setImageIds}
          />
        ) : null}
      </Panel>
      <Panel>
        <AppText kind="name">Order</AppText>
        <Choices
          label="Order"
          options={ORDERS}
          value={isByImage}
          onChange={setIsByImage}
        />
      </Panel>
    </Page>
  );
};

const styles = StyleSheet.create({
  cards: { gap: space.xs, padding: space.sm },
});
