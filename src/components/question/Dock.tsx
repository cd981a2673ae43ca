import type { ReactElement } from 'react';
import { Row } from '@/components/ui/Row';
import { type DockAction, DockButton } from './DockButton';
import { useTapGuard } from './useTapGuard';

interface Props {
  /** Changes whenever the buttons come to mean something else. */
  phase: string;
  actions: readonly DockAction[];
  /** The label of the one drawn in gold. */
  main?: string;
  disabled?: boolean;
}

/** The buttons under the thumb. A double tap never presses two in a row. */
export const Dock = ({
  phase,
  actions,
  main,
  disabled = false,
}: Props): ReactElement => {
  const isGuarded = useTapGuard(phase);
  return (
    <Row>
      {actions.map((action) => (
        <DockButton
          key={action.label}
          {...action}
          isMain={action.label === main}
          isRound={actions.some(({ label }) => label === main)}
          disabled={disabled || isGuarded}
        />
      ))}
    </Row>
  );
};
