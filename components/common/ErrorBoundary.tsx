import { Component, type ReactElement, type ReactNode } from 'react';

import { useServices } from '@/lib/hooks/use-services';

import { Button } from './Button';
import { FullScreenMessage } from './FullScreenMessage';

type Props = { children: ReactNode };
type CatcherProps = Props & { onError: (error: unknown) => void };
type CatcherState = { hasError: boolean };

// React catches a render error only in a class component.
class RenderErrorCatcher extends Component<CatcherProps, CatcherState> {
  state = { hasError: false };

  static getDerivedStateFromError(): CatcherState {
    return { hasError: true };
  }

  componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <FullScreenMessage
        title="Something went wrong"
        message="Your records are safe, and so is every answer scored so far. If a session was running, you can resume it from Students."
      >
        <Button label="Back to Students" onPress={() => this.setState({ hasError: false })} />
      </FullScreenMessage>
    );
  }
}

/** Reports a render error, and offers to remount `children`. */
export function ErrorBoundary({ children }: Props): ReactElement {
  const { crashReporter } = useServices();
  return (
    <RenderErrorCatcher onError={(error) => crashReporter.reportError(error)}>
      {children}
    </RenderErrorCatcher>
  );
}
