import { Component, useEffect, type PropsWithChildren, type ReactNode } from 'react';

import { useServices } from '../../services/ServicesContext';
import { EmptyState, Screen } from '../ui';

interface CatcherProps extends PropsWithChildren {
  fallback: ReactNode;
  onError: (error: unknown) => void;
}

class RenderErrorCatcher extends Component<CatcherProps, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  override componentDidCatch(error: unknown) {
    this.props.onError(error);
  }

  override render() {
    return this.state.hasFailed ? this.props.fallback : this.props.children;
  }
}

function CrashNotice() {
  const { restartApp } = useServices();

  return (
    <Screen insetBottom>
      <EmptyState
        drawing="error"
        title="Tercet ran into a problem"
        message="Everything you saved is safe, including changes that haven’t synced yet."
        action={{ label: 'Restart Tercet', onPress: restartApp }}
      />
    </Screen>
  );
}

/** Starts crash reporting, and offers a restart when rendering fails. */
export function ErrorBoundary({ children }: PropsWithChildren) {
  const { crashReporter } = useServices();

  useEffect(() => crashReporter.start(), [crashReporter]);

  return (
    <RenderErrorCatcher fallback={<CrashNotice />} onError={crashReporter.recordError}>
      {children}
    </RenderErrorCatcher>
  );
}
