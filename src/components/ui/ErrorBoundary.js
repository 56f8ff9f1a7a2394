import { Component } from 'react';
import { ErrorView } from './EmptyView';
import { Screen } from './Screen';

/** Replaces children that throw while rendering. "Try again" mounts them anew. */
export class ErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <Screen>
        <ErrorView
          title="Something went wrong"
          message="Everything you saved is still on this device."
          onRetry={() => this.setState({ hasFailed: false })}
        />
      </Screen>
    );
  }
}
