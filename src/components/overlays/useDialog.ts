import {useCallback, useState} from 'react';

interface DialogState<Subject> {
  /** What the dialog is about, while it is open. */
  subject: Subject | undefined;
  open: (subject: Subject) => void;
  /** Closes only this opening: the late answer to a dialog that was left must not close the next one. */
  close: () => void;
}

export function useDialog<Subject>(): DialogState<Subject> {
  const [opening, setOpening] = useState<{subject: Subject}>();
  return {
    subject: opening?.subject,
    open: useCallback((subject: Subject) => setOpening({subject}), []),
    close: () => setOpening(current => (current === opening ? undefined : current)),
  };
}
