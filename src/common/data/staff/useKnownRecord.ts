import {useState} from 'react';

interface KnownRecord<Stored> {
  /** After a deletion it is the last one seen, unless that held a patient's data. */
  known: Stored;
  /** It was there, and no longer is. */
  gone: boolean;
  /** Takes values from the answer to a write, until the live record moves on. */
  learn: (values: object) => void;
}

/** The newest that is known of a live record, which may lag behind a write's answer. */
export function useKnownRecord<Stored extends object | undefined>(live: Stored): KnownRecord<Stored> {
  const [last, setLast] = useState(live);
  if (live && live !== last) setLast(live);
  const [learnt, setLearnt] = useState<{over: Stored; record: Stored}>();
  const held = live ?? (last && 'expiresAt' in last ? live : last);
  const known = learnt && learnt.over === held ? learnt.record : held;
  return {known, gone: !live && Boolean(last), learn: values => setLearnt({over: held, record: {...known, ...values}})};
}
