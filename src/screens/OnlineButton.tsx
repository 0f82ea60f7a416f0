import type {ReactElement} from 'react';
import {useOffline} from '#common/data/useOffline';
import {Button, type ButtonProps} from '#components/ui/Button';

/** For whatever needs the server: while offline it is disabled, and says why. */
export function OnlineButton(props: Omit<ButtonProps, 'disabledReason'>): ReactElement {
  return <Button {...props} disabledReason={useOffline()?.reason} />;
}
