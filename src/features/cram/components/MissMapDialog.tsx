import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStage } from '@/components/card/useStage';
import { ZoomStage } from '@/components/card/ZoomStage';
import { AppText } from '@/components/ui/AppText';
import { Dialog } from '@/components/ui/Dialog';
import type { WeakSpot } from '@/domain/cram/results';
import { framedSize } from '@/domain/masks/framing';
import type { Picture } from '@/domain/study/askedCard';
import { MissMap } from './MissMap';

interface Props {
  title: string;
  spot: WeakSpot;
  picture: Picture;
  onClose: () => void;
}

const SHARE_OF_SCREEN = 0.55;

export const MissMapDialog = ({
  title,
  spot,
  picture,
  onClose,
}: Props): ReactElement => {
  const control = useStage(framedSize(picture.image));
  const height = useWindowDimensions().height * SHARE_OF_SCREEN;
  return (
    <Dialog title={title} onClose={onClose}>
      {/* On Android a dialog is outside the app's own gesture root. */}
      <GestureHandlerRootView style={{ height }}>
        <ZoomStage control={control}>
          <MissMap
            spot={spot}
            picture={picture}
            size={control.sizes.picture}
            zoom={control.zoom}
          />
        </ZoomStage>
      </GestureHandlerRootView>
      <AppText kind="caption" color="textSoft" centered>
        Pinch to zoom
      </AppText>
    </Dialog>
  );
};
