import { Component, type PropsWithChildren, type ReactNode } from 'react';
import type { CrashReporter } from '../../services/crashReporter';
import { Button } from '../common/Button';
import { EmptyView } from '../common/EmptyView';
import { Screen } from '../common/Screen';
import { ScrollContent } from '../common/ScrollContent';

interface ErrorBoundaryProps extends PropsWithChildren {
  crashReporter: CrashReporter;
  onRestart: () => void;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Reports a rendering error and shows a recovery screen, which mounts children again. */
export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(error: Error): void {
    this.props.crashReporter.reportError(error);
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <ScrollContent>
          <EmptyView
            icon="shoe-sneaker"
            title="We tripped up"
            message="Something went wrong on that screen. Your runs and messages are safe."
          >
            <Button
              label="Restart Pacefolk"
              onPress={() => {
                this.props.onRestart();
                this.setState({ hasError: false });
              }}
            />
          </EmptyView>
        </ScrollContent>
      </Screen>
    );
  }
}
