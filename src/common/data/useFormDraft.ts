import {useEffect, useEffectEvent, useState} from 'react';
import {newId} from '#common/platform/storage/ids';

/** What a form holds while it is unsent. */
export interface FormDraft {
  values: unknown;
  /** New with every edit, so the same draft arrives once, also after a reload. Release 1.0 stored none. */
  idempotencyKey?: string;
}

/** Where one form's draft is kept. */
export interface DraftPlace {
  read: () => FormDraft | undefined;
  write: (draft: FormDraft | undefined) => Promise<void> | void;
  subscribe: (listener: () => void) => () => void;
}

/**
 * Keeps a form and its draft in step. Only an edit writes, so a form that is merely open erases nothing. `values` is
 * null while there is nothing to keep. `restore` gets what has come from elsewhere, such as another tab.
 */
export function useFormDraft<Values>(
  place: DraftPlace,
  values: Values | null,
  restore: (values: Values | undefined) => void,
): void {
  const text = JSON.stringify(values);
  const [restores, setRestores] = useState(0);
  const [known] = useState(() => ({text, restores, key: place.read()?.idempotencyKey, writes: 0}));

  const follow = useEffectEvent(() => {
    const draft = place.read();
    if (known.writes > 0 || draft?.idempotencyKey === known.key) return;
    known.key = draft?.idempotencyKey;
    setRestores(count => count + 1);
    restore(draft?.values as Values | undefined);
  });

  const save = useEffectEvent(async () => {
    const draft = values === null ? undefined : {values, idempotencyKey: newId()};
    known.key = draft?.idempotencyKey;
    known.writes++;
    await place.write(draft);
    known.writes--;
    follow();
  });

  useEffect(() => {
    const isEdit = text !== known.text && restores === known.restores;
    Object.assign(known, {text, restores});
    if (isEdit) void save();
  }, [known, text, restores]);

  const {subscribe} = place;
  useEffect(() => {
    follow();
    return subscribe(() => follow());
  }, [subscribe]);
}
