import { Component, type ComponentType, type ReactNode } from 'react';

interface ErrorBoundaryProps {
  onError: () => void;
  Fallback: ComponentType<{ onContinue: () => void }>;
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch() {
    this.props.onError();
  }

  render() {
    const { Fallback, children } = this.props;
    if (!this.state.hasError) return children;
    return <Fallback onContinue={() => this.setState({ hasError: false })} />;
  }
}
