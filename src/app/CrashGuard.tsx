import { reloadAppAsync } from 'expo';
import { Component, type ReactElement, type ReactNode } from 'react';
import { Failure } from '@/components/ui/Failure';
import { Page } from '@/components/ui/Page';

interface CrashProps {
  title: string;
  error: unknown;
}

export const CrashScreen = ({ title, error }: CrashProps): ReactElement => (
  <Page>
    <Failure
      title={title}
      error={error}
      actionLabel="Restart"
      onAction={() => void reloadAppAsync()}
    />
  </Page>
);

interface GuardState {
  crash: { error: unknown } | null;
}

export class CrashGuard extends Component<{ children: ReactNode }, GuardState> {
  override state: GuardState = { crash: null };

  static getDerivedStateFromError(error: unknown): GuardState {
    return { crash: { error } };
  }

  override render(): ReactNode {
    const { crash } = this.state;
    if (!crash) return this.props.children;
    return <CrashScreen title="Coverslip stopped" error={crash.error} />;
  }
}
