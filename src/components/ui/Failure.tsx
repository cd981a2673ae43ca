import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { describeProblem } from '@/utils/problems';
import { Notice } from './Notice';
import { PillButton } from './PillButton';

interface Props {
  title: string;
  error: unknown;
  actionLabel?: string;
  onAction: () => void;
}

export const Failure = ({
  title,
  error,
  actionLabel = 'Try again',
  onAction,
}: Props): ReactElement => (
  <Notice icon={TriangleAlert} title={title} message={describeProblem(error)}>
    <PillButton label={actionLabel} onPress={onAction} />
  </Notice>
);
