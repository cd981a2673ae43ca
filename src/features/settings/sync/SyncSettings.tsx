import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import { useServices } from '@/state/services';
import { SyncControls } from './SyncControls';

export const SyncSettings = (): ReactElement => {
  const { openSync } = useServices();
  return (
    <Panel>
      {openSync ? (
        <SyncControls engine={openSync()} />
      ) : (
        <AppText color="textSoft">Sync is not set up in this build.</AppText>
      )}
    </Panel>
  );
};
