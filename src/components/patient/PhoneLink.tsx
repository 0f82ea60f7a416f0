import type {ReactElement} from 'react';
import {LinkText} from '#components/ui/LinkText';

/** The (0) in "+49 (0)40" is not dialled. */
const dialled = (number: string): string => number.replace(/^\(?(\+\d+)\)?\s*\(0\)/, '$1').replace(/[^\d+]/g, '');

export function PhoneLink({number, label, small}: {number: string; label?: string; small?: boolean}): ReactElement {
  return (
    <LinkText
      href={`tel:${dialled(number)}`}
      label={label ?? number}
      icon={label ? undefined : 'phone'}
      small={small}
    />
  );
}
