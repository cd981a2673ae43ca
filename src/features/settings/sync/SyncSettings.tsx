import type { ReactElement } from 'react';
import { Panel } from '@/components/ui/Panel';
import { Toggle } from '@/components/ui/Toggle';

export const SyncSettings = (): ReactElement => (
  <Panel>
    <Toggle
      label="Sync"
      hint="Sync is not set up in this build."
      isOn={false}
      disabled
      onChange={() => undefined}
    />
  </Panel>
);
