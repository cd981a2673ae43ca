import Scissors from 'lucide-react-native/icons/scissors';
import { type ReactElement, useState } from 'react';
import { FlatList } from 'react-native';
import { THUMBNAIL_SIDE, Thumbnail } from '@/components/answer/Thumbnail';
import { Failure } from '@/components/ui/Failure';
import { FullScreen } from '@/components/ui/FullScreen';
import { Notice } from '@/components/ui/Notice';
import { PillButton } from '@/components/ui/PillButton';
import type { ImageItem } from '@/domain/library/records';
import { toStoredRect } from '@/domain/masks/framing';
import type { Rect } from '@/domain/masks/rect';
import { useLibraryQuery } from '@/hooks/useLibraryQuery';
import { listClipSources } from '@/services/library/queries/answers';
import { ClipStage } from './ClipStage';

export interface Clip {
  image: ImageItem;
  /** In fractions of the stored image. */
  region: Rect;
}

interface Props {
  deckId: string;
  /** The image to start on, framed as the editor has it. */
  firstImage: ImageItem | null;
  onClip: (clip: Clip) => void;
  onClose: () => void;
}

export const ClipPicker = ({
  deckId,
  firstImage,
  onClip,
  onClose,
}: Props): ReactElement => {
  const { data, error, refetch } = useLibraryQuery(
    ['clipSources', deckId],
    (sql) => listClipSources(sql, deckId),
  );
  const [chosen, setChosen] = useState(firstImage);
  const [box, setBox] = useState<Rect | null>(null);
  const image = chosen ?? data?.[0];

  const choose = (source: ImageItem): void => {
    if (source.id === image?.id) return;
    setChosen(source.id === firstImage?.id ? firstImage : source);
    setBox(null);
  };

  const footer = (
    <>
      {data && data.length > 1 ? (
        <FlatList
          horizontal
          data={data}
          extraData={image?.id}
          initialScrollIndex={Math.max(
            0,
            data.findIndex(({ id }) => id === firstImage?.id) - 2,
          )}
          getItemLayout={(_, index) => ({
            index,
            length: THUMBNAIL_SIDE,
            offset: index * THUMBNAIL_SIDE,
          })}
          renderItem={({ item, index }) => (
            <Thumbnail
              path={item.thumbnailUri}
              label={`Deck image ${index + 1}`}
              isChosen={item.id === image?.id}
              onPress={() => choose(item)}
              style={{ transform: [{ rotate: `${item.rotation}deg` }] }}
            />
          )}
        />
      ) : null}
      <PillButton
        label="Add clip"
        size="large"
        disabled={!box}
        onPress={() =>
          box && image && onClip({ image, region: toStoredRect(box, image) })
        }
      />
    </>
  );

  return (
    <FullScreen
      title="Clip an image"
      subtitle="Drag a rectangle. Pinch to zoom."
      onClose={onClose}
      footer={image ? footer : null}
    >
      {image ? (
        <ClipStage key={image.id} image={image} onDraw={setBox} />
      ) : null}
      {error && !image ? (
        <Failure
          title="The images did not load"
          error={error}
          onAction={refetch}
        />
      ) : null}
      {data && !image ? (
        <Notice
          icon={Scissors}
          title="Nothing to clip from"
          message="This deck has no images. Add one from the gallery instead."
        />
      ) : null}
    </FullScreen>
  );
};
