import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { RoundButton } from '@/components/ui/RoundButton';
import { Row } from '@/components/ui/Row';

interface Props {
  /** As in "Previous image". */
  noun: string;
  index: number;
  count: number;
  onStep: (step: number) => void;
  /** Between the two buttons. */
  children: ReactNode;
}

export const Stepper = ({
  noun,
  index,
  count,
  onStep,
  children,
}: Props): ReactElement => (
  <Row style={{ justifyContent: 'space-between' }}>
    <RoundButton
      icon={ChevronLeft}
      label={`Previous ${noun}`}
      color="text"
      fill="quiet"
      disabled={index === 0}
      onPress={() => onStep(-1)}
    />
    {children}
    <RoundButton
      icon={ChevronRight}
      label={`Next ${noun}`}
      color="text"
      fill="quiet"
      disabled={index === count - 1}
      onPress={() => onStep(1)}
    />
  </Row>
);
