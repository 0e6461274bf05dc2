import { Component, type ReactNode } from 'react';

import { redactError } from '@/src/services/device/redactError';

interface RedactingErrorBoundaryState {
  redactedError: Error | null;
}

/**
 * Rethrows a render error without its message. React Native turns one that no boundary handles into
 * a native crash, which bypasses the global handler and which Crashlytics uploads with its message.
 */
export class RedactingErrorBoundary extends Component<
  { children: ReactNode },
  RedactingErrorBoundaryState
> {
  override state: RedactingErrorBoundaryState = { redactedError: null };

  static getDerivedStateFromError(error: unknown): RedactingErrorBoundaryState {
    return { redactedError: redactError(error) };
  }

  override render(): ReactNode {
    if (this.state.redactedError) throw this.state.redactedError;
    return this.props.children;
  }
}
