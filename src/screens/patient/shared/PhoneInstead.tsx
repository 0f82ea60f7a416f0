import type {ReactElement} from 'react';
import {usePractice} from '#common/data/practice';
import {PhoneLink} from '#components/patient/PhoneLink';

const ASK_TO_PHONE = ['address_limit', 'device_blocked', 'thread_full'];

/** The practice's number, below a refusal that asks the patient to phone. */
export function PhoneInstead({refusal = ''}: {refusal?: string}): ReactElement | null {
  const {phone} = usePractice();
  return phone && ASK_TO_PHONE.includes(refusal) ? <PhoneLink number={phone} /> : null;
}
