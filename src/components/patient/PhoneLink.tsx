import type {ReactElement} from 'react';
import {dialled} from '#common/domain/input/dialled';
import {LinkText} from '#components/ui/LinkText';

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
