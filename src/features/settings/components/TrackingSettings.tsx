import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { Panel } from '@/components/ui/Panel';
import { Toggle } from '@/components/ui/Toggle';
import { useAction } from '@/hooks/useAction';
import { usePreferences } from '@/state/preferences';
import { useServices } from '@/state/services';
import { askForTracking } from '@/state/trackingConsent';

const STATUS = {
  unknown: 'Not asked yet',
  allowed: 'Allowed',
  denied: 'Not allowed',
};

export const TrackingSettings = (): ReactElement => {
  const { systemTracking } = useServices();
  const consent = usePreferences(({ trackingConsent }) => trackingConsent);
  const change = useAction(async (isOn: boolean) => {
    if (!systemTracking) {
      usePreferences.setState({ trackingConsent: isOn ? 'allowed' : 'denied' });
    } else if (consent === 'unknown') await askForTracking(systemTracking);
    else await Linking.openSettings();
  });
  const where =
    systemTracking && consent !== 'unknown'
      ? ' Change it in system settings.'
      : '';
  return (
    <Panel>
      <Toggle
        label="Tracking"
        hint={`${STATUS[consent]}. It only measures our own ads, and changes no feature.${where}`}
        isOn={consent === 'allowed'}
        onChange={change.run}
      />
    </Panel>
  );
};
