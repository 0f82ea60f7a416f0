import type {ReactElement} from 'react';
import {dialled} from '#common/domain/input/dialled';
import {LinkText} from '#components/ui/LinkText';

interface Props {
  number: string;
  label?: string;
  small?: boolean;
  plain?: boolean;
}

export function PhoneLink({number, label, ...look}: Props): ReactElement {
  return (
    <LinkText href={`tel:${dialled(number)}`} label={label ?? number} icon={label ? undefined : 'phone'} {...look} />
  );
}
