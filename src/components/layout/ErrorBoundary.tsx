import React from 'react';
import ErrorState from '../ui/ErrorState';
import ScreenFrame from './ScreenFrame';

interface ErrorBoundaryState {
  error: Error | null;
}

/** Without it, an exception during rendering closes a release build. React requires a class. */
class ErrorBoundary extends React.Component<
  React.PropsWithChildren,
  ErrorBoundaryState
> {
  state: ErrorBoundaryState = {error: null};

  static getDerivedStateFromError(error: Error): ErrorBoundaryState {
    return {error};
  }

  render(): React.ReactNode {
    const {error} = this.state;
    if (error === null) {
      return this.props.children;
    }
    return (
      <ScreenFrame>
        <ErrorState
          error={error}
          onRetry={() => this.setState({error: null})}
        />
      </ScreenFrame>
    );
  }
}

export default ErrorBoundary;
