import {Suspense, type ReactElement, type ReactNode} from 'react';
import {ErrorBoundary} from '../../components/ErrorBoundary';
import {Loading} from '../../components/Loading';
import {Screen} from '../../components/Screen';

/** A screen that is still loading, or has failed, leaves the tabs as they are. */
export function Guarded({children}: {children: ReactNode}): ReactElement {
  const loading = (
    <Screen>
      <Loading />
    </Screen>
  );
  return (
    <ErrorBoundary>
      <Suspense fallback={loading}>{children}</Suspense>
    </ErrorBoundary>
  );
}
