import { useEffect, useEffectEvent, useState } from 'react';
import type { StackRoutes } from '@/navigation/routes';
import { gather, type Material } from '@/services/import/material';
import { useServices } from '@/state/services';

type MaterialState =
  | { is: 'opening' | 'denied' }
  | { is: 'ready'; material: Material }
  | { is: 'failed'; error: unknown };

/** Opens the picker on arrival, and lets go of the files on leaving. */
export const useMaterial = (
  source: StackRoutes['Import']['source'],
  onCancelled: () => void,
): { state: MaterialState; chooseAgain(): void } => {
  const { shares } = useServices();
  const [state, setState] = useState<MaterialState>({ is: 'opening' });
  const [request, setRequest] = useState({ source });
  const cancelled = useEffectEvent(onCancelled);

  useEffect(() => {
    let isWanted = true;
    let material: Material | undefined;
    setState({ is: 'opening' });
    gather(request.source, shares).then(
      (gathered) => {
        if (typeof gathered === 'object') material = gathered;
        if (!isWanted) material?.close();
        else if (material) setState({ is: 'ready', material });
        else if (gathered === 'denied') setState({ is: 'denied' });
        else cancelled();
      },
      (error) => setState({ is: 'failed', error }),
    );
    return () => {
      isWanted = false;
      material?.close();
    };
  }, [request, shares]);

  return {
    state,
    // A share cannot be asked for again, but its images are in the gallery.
    chooseAgain: () =>
      setRequest({ source: source === 'pdf' ? 'pdf' : 'photo' }),
  };
};
