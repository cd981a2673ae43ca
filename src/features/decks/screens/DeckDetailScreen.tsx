import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';
import { VirtualizedList } from 'react-native';
import { Failure } from '@/components/ui/Failure';
import { Page } from '@/components/ui/Page';
import { TopBar } from '@/components/ui/TopBar';
import { useLibraryQuery } from '@/hooks/useLibraryQuery';
import { useToday } from '@/hooks/useToday';
import type { ScreenProps } from '@/navigation/routes';
import { countContents } from '@/services/library/queries/deckContents';
import { findDeck } from '@/services/library/queries/decks';
import { BasicCardRow } from '../components/BasicCardRow';
import { DeckOverview } from '../components/DeckOverview';
import { DeckTopBar } from '../components/DeckTopBar';
import { ImageRow } from '../components/ImageRow';

export const DeckDetailScreen = ({
  navigation,
  route,
}: ScreenProps<'DeckDetail'>): ReactElement => {
  const { deckId } = route.params;
  const today = useToday();
  const { data, error, refetch } = useLibraryQuery(
    ['deckDetail', deckId],
    async (sql, now) => ({
      deck: await findDeck(sql, now, deckId),
      contents: await countContents(sql, deckId),
    }),
  );

  // Deleted here, or on another device.
  const isGone = data?.deck === null;
  useFocusEffect(
    useCallback(() => {
      if (isGone) navigation.goBack();
    }, [isGone, navigation]),
  );

  if (error) {
    return (
      <Page header={<TopBar title="Deck" onBack={navigation.goBack} />}>
        <Failure
          title="The deck did not load"
          error={error}
          onAction={refetch}
        />
      </Page>
    );
  }
  if (!data?.deck) return <Page scrolls={false} />;

  const { deck, contents } = data;
  return (
    <Page scrolls={false} header={<DeckTopBar deck={deck} today={today} />}>
      <VirtualizedList<number>
        data={contents}
        getItemCount={() => contents.images + contents.basicCards}
        getItem={(_, index) => index}
        keyExtractor={String}
        initialNumToRender={4}
        windowSize={5}
        ListHeaderComponent={
          <DeckOverview deck={deck} contents={contents} today={today} />
        }
        renderItem={({ index }) =>
          index < contents.images ? (
            <ImageRow deckId={deckId} index={index} />
          ) : (
            <BasicCardRow deckId={deckId} index={index - contents.images} />
          )
        }
      />
    </Page>
  );
};
