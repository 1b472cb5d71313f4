import { Component, type PropsWithChildren, type ReactNode } from "react";

import { UnexpectedErrorStatus } from "./UnexpectedErrorStatus";

interface BoundaryState {
  hasError: boolean;
}

/** Restart remounts `children`. The store is above this boundary, so unwritten changes survive. */
export class AppErrorBoundary extends Component<PropsWithChildren, BoundaryState> {
  state: BoundaryState = { hasError: false };

  static getDerivedStateFromError(): BoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <UnexpectedErrorStatus onRestart={() => this.setState({ hasError: false })} />;
  }
}
