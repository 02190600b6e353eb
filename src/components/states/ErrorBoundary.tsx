import { Component, type ReactNode } from 'react';
import { Screen } from '../Screen';
import { ScrollContent } from '../ScrollContent';
import { EmptyState } from './EmptyState';

interface ErrorBoundaryProps {
  onError: () => void;
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch() {
    this.props.onError();
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <ScrollContent>
          <EmptyState
            icon="alert-circle-outline"
            title="Something went wrong"
            message="Your alerts and profiles are safe. Restart Farwatch to carry on."
            action={{
              label: 'Restart',
              icon: 'refresh',
              onPress: () => this.setState({ hasError: false }),
            }}
          />
        </ScrollContent>
      </Screen>
    );
  }
}
