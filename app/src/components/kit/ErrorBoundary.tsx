import { Component, type ReactNode } from 'react';
import { host } from '../../device/host';
import { Failure } from './Failure';

/** Keeps one broken screen, or a chunk that would not load, from taking the rest of the app with it. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  override render() {
    if (!this.state.failed) return this.props.children;
    return <Failure onRetry={() => host.recover(() => this.setState({ failed: false }))} />;
  }
}
