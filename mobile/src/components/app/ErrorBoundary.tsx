import { Component, type ReactNode } from 'react';

import { CrashScreen } from '../../screens/CrashScreen';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces `children` after a rendering error, and mounts them anew on request. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    return this.state.hasError ? (
      <CrashScreen onRestart={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
