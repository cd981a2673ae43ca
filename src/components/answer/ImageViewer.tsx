import { type ReactElement, useCallback, useState } from 'react';
import { AppText } from '@/components/ui/AppText';
import { FullScreen } from '@/components/ui/FullScreen';
import { clamp } from '@/utils/clamp';
import { Stepper } from './Stepper';
import { ViewedImage } from './ViewedImage';

interface Props {
  paths: readonly string[];
  firstIndex: number;
  onClose: () => void;
}

export const ImageViewer = ({
  paths,
  firstIndex,
  onClose,
}: Props): ReactElement => {
  const [index, setIndex] = useState(firstIndex);
  const count = paths.length;
  const turn = useCallback(
    (step: number) => setIndex((at) => clamp(at + step, 0, count - 1)),
    [count],
  );
  const title = count > 1 ? `Image ${index + 1} of ${count}` : 'Image';
  return (
    <FullScreen
      title={title}
      subtitle="Pinch or double-tap to zoom"
      onClose={onClose}
      footer={
        count > 1 ? (
          <Stepper noun="image" index={index} count={count} onStep={turn}>
            <AppText kind="caption" color="textSoft">
              {index + 1} / {count}
            </AppText>
          </Stepper>
        ) : null
      }
    >
      <ViewedImage
        key={index}
        path={paths[index] ?? ''}
        description={title}
        onTurn={turn}
      />
    </FullScreen>
  );
};
