import { getServices } from '@/services/services';
import { Component, type ReactNode } from 'react';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

interface State {
  hasError: boolean;
}

export class ErrorBoundary extends Component<{ children: ReactNode }, State> {
  override state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  override componentDidCatch(error: Error): void {
    getServices().reportError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <EmptyState
          icon="alert-circle-outline"
          title="Something went wrong"
          message="Crewfolk couldn't show this screen."
          action={{ label: 'Try again', onPress: () => this.setState({ hasError: false }) }}
        />
      </Screen>
    );
  }
}
