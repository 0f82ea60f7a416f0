import type {ReactElement} from 'react';
import {Loading} from './Loading';
import {Screen} from './Screen';

export function LoadingScreen(): ReactElement {
  return (
    <Screen>
      <Loading />
    </Screen>
  );
}
