import type {ReactElement} from 'react';
import {Note} from '#components/ui/Note';
import {Stack} from '#components/ui/Stack';
import {Text} from '#components/ui/Text';

/** The words beside a radio button, tick box or switch. */
export function Caption({label, hint, bold}: {label: string; hint?: string; bold?: boolean}): ReactElement {
  return (
    <Stack gap="none" grow>
      <Text bold={bold}>{label}</Text>
      {hint ? <Note>{hint}</Note> : null}
    </Stack>
  );
}
