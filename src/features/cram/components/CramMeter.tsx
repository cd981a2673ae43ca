import type { ReactElement } from 'react';
import { Meter } from '@/components/ui/Meter';
import { type CramSession, cramProgress } from '@/domain/cram/session';

interface Props {
  session: CramSession;
}

export const CramMeter = ({ session }: Props): ReactElement => (
  <Meter
    label="Cram progress"
    progress={cramProgress(session)}
    segments={session.roundsTotal}
  />
);
