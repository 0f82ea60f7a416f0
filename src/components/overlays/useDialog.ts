import {useCallback, useState} from 'react';

interface DialogState<Subject> {
  /** What the dialog is about, while it is open. */
  subject: Subject | undefined;
  open: (subject: Subject) => void;
  /** These two act only on this opening: the late answer to a dialog that was left must not end the next one. */
  replace: (subject: Subject) => void;
  close: () => void;
}

export function useDialog<Subject>(): DialogState<Subject> {
  const [opening, setOpening] = useState<{subject: Subject}>();
  const goOnTo = (next: typeof opening): void => setOpening(current => (current === opening ? next : current));
  return {
    subject: opening?.subject,
    open: useCallback((subject: Subject) => setOpening({subject}), []),
    replace: subject => goOnTo({subject}),
    close: () => goOnTo(undefined),
  };
}
