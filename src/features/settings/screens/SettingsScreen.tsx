import type { ReactElement } from 'react';
import { Page } from '@/components/ui/Page';
import { TopBar } from '@/components/ui/TopBar';

export const SettingsScreen = (): ReactElement => (
  <Page header={<TopBar large title="Settings" />} />
);
