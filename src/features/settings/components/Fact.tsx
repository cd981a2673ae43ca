import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Row';

interface Props {
  label: string;
  /** Undefined while it is being read. */
  value: string | undefined;
}

export const Fact = ({ label, value = '…' }: Props): ReactElement => (
  <Row spread accessible testID={`fact-${label}`}>
    <AppText color="textSoft">{label}</AppText>
    <AppText kind="name">{value}</AppText>
  </Row>
);
