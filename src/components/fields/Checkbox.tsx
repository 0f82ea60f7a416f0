import type {ReactElement} from 'react';
import {Caption} from './Caption';
import {SwitchRow, type SwitchProps} from './SwitchRow';
import {Tick} from './Tick';

export function Checkbox(props: SwitchProps): ReactElement {
  return (
    <SwitchRow role="checkbox" {...props}>
      <Tick checked={props.value} />
      {!props.hideLabel && <Caption label={props.label} hint={props.hint} />}
    </SwitchRow>
  );
}
