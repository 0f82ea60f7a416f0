import {Suspense, type ComponentProps, type ReactElement} from 'react';
import {ErrorBoundary} from './ErrorBoundary';
import {Loading} from './Loading';
import {Screen} from './Screen';

export function LoadingScreen(): ReactElement {
  return (
    <Screen>
      <Loading />
    </Screen>
  );
}

/** A screen that is still loading, or has failed, leaves the others as they are. */
export function Guarded({onStartOver, children}: ComponentProps<typeof ErrorBoundary>): ReactElement {
  return (
    <ErrorBoundary onStartOver={onStartOver}>
      <Suspense fallback={<LoadingScreen />}>{children}</Suspense>
    </ErrorBoundary>
  );
}
