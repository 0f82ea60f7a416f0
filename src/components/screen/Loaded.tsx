import type {ReactNode} from 'react';
import {Failed} from './Failed';
import {Loading} from './Loading';

export type Loadable<Data> = {data: Data | undefined; errorText?: string; retry: () => void};

interface Props<Data> {
  view: Loadable<Data>;
  children: (data: Data) => ReactNode;
}

/** What was loaded stays on the screen even when refreshing it fails. */
export function Loaded<Data>({view, children}: Props<Data>): ReactNode {
  if (view.data !== undefined) return children(view.data);
  return view.errorText ? <Failed text={view.errorText} onRetry={view.retry} /> : <Loading />;
}
