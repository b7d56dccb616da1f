import { Component, type ContextType, type ReactNode } from 'react';
import { ServicesContext } from '../context/ServicesContext';
import { ErrorFallback } from './ErrorFallback';

/** Reports a screen's render error, and shows a way back to the forest in its place. */
export class ScreenErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  static contextType = ServicesContext;
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  componentDidCatch(error: Error): void {
    const services = this.context as ContextType<typeof ServicesContext>;
    services?.crashReporter.reportError(error);
  }

  render(): ReactNode {
    return this.state.hasError ? <ErrorFallback /> : this.props.children;
  }
}
