import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Glyph } from '@/components/ui/Glyph';
import type { Day } from '@/domain/schedule/day';
import { daysLeft, describeExam, dueToday } from '@/domain/schedule/workload';
import { useLibraryQuery } from '@/hooks/useLibraryQuery';
import { listImages } from '@/services/library/queries/deckContents';
import type { DeckSummary } from '@/services/library/queries/decks';
import { countOf } from '@/utils/countOf';
import { ListRow } from './ListRow';
import { MaskedThumbnail } from './MaskedThumbnail';

const NEAR_EXAM_DAYS = 14;

const DueFigure = ({ due }: { due: number }): ReactElement => (
  <View style={styles.due}>
    {due > 0 ? (
      <AppText kind="heading">{due}</AppText>
    ) : (
      <Glyph icon={Check} color="success" />
    )}
    <AppText kind="small" color="textSoft">
      {due > 0 ? 'due' : 'done'}
    </AppText>
  </View>
);

interface Props {
  deck: DeckSummary;
  today: Day;
}

export const DeckRow = ({ deck, today }: Props): ReactElement => {
  const navigation = useNavigation();
  const { counts } = deck;
  const [firstImage] =
    useLibraryQuery(['firstImage', deck.id], (sql) =>
      listImages(sql, deck.id, 0, 1),
    ).data ?? [];
  const days = daysLeft(deck.examDate, today);
  const isExamNear = days !== null && days >= 0 && days <= NEAR_EXAM_DAYS;
  return (
    <ListRow
      testID="deck-row"
      title={deck.name}
      picture={
        firstImage ? (
          <MaskedThumbnail image={firstImage} />
        ) : (
          <Glyph icon={Layers} color="ink" size={24} />
        )
      }
      detail={
        <>
          {`${countOf(counts.total, 'question')} · `}
          <AppText kind="caption" color={isExamNear ? 'gold' : 'textSoft'}>
            {describeExam(days)}
          </AppText>
        </>
      }
      figure={counts.total > 0 ? <DueFigure due={dueToday(counts)} /> : null}
      onPress={() => navigation.navigate('DeckDetail', { deckId: deck.id })}
    />
  );
};

const styles = StyleSheet.create({
  due: { alignItems: 'center' },
});
