import type {ComponentProps, ReactElement} from 'react';
import {Text} from './Text';

/** Small grey text, for a hint or a detail beside something more important. */
export function Note(props: ComponentProps<typeof Text>): ReactElement {
  return <Text variant="small" color="quiet" {...props} />;
}
