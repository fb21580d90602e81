import { Component, type ReactElement, type ReactNode } from 'react';

import { Button, CenteredPage, Hero } from '@/components/ui';
import type { CrashReporter } from '@/platform/crashReporter';

interface ErrorBoundaryProps {
  crashReporter: CrashReporter;
  onRecover?: () => void;
  children: ReactNode;
}

/** Catches render errors. The services run outside React, so they are not affected. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  componentDidCatch(error: unknown): void {
    this.props.crashReporter.reportError(error, 'ui.render');
  }

  private readonly recoverFromError = (): void => {
    this.props.onRecover?.();
    this.setState({ hasError: false });
  };

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <RecoveryScreen onRecover={this.recoverFromError} />;
  }
}

function RecoveryScreen({ onRecover }: { onRecover: () => void }): ReactElement {
  return (
    <CenteredPage>
      <Hero
        icon="construct"
        tone="attention"
        title="This screen stopped working"
        message="Your messages are safe. Alerts, location sharing and anything waiting to send carry on."
      />
      <Button label="Reopen Readback" icon="refresh" onPress={onRecover} />
    </CenteredPage>
  );
}
