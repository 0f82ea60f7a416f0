import type {ReactNode} from 'react';
import {create} from 'zustand';
import {onIdentityEnd} from './client/identity';
import {useTranslations} from './i18n';

export interface Question {
  title: string;
  body?: string;
  /** Below the body, such as ticks. */
  more?: ReactNode;
  confirmLabel: string;
  /** Where "Cancel" would be unclear, as beside "Cancel appointment". */
  cancelLabel?: string;
  destructive?: boolean;
  /** Something else to do instead. It answers the question with no. */
  alternative?: {label: string; onPress: () => void};
}

export interface Toast {
  text: string;
  action?: {label: string; onPress: () => void};
  /** What failed. Such news stays until it is put away or replaced, or the same thing succeeds. */
  failed?: object;
}

interface Overlays {
  question: (Question & {answer: (yes: boolean) => void}) | null;
  toast: Toast | null;
}

export const useOverlays = create<Overlays>(() => ({question: null, toast: null}));

/** Asks before something that cannot be undone. A second question answers the first with no. */
export function confirm(question: Question): Promise<boolean> {
  useOverlays.getState().question?.answer(false);
  return new Promise(resolve => {
    const answer = (yes: boolean): void => {
      useOverlays.setState({question: null});
      resolve(yes);
    };
    useOverlays.setState({question: {...question, answer}});
  });
}

/** A passing note that replaces the one before. Nothing important may live only here. */
export function toast(text: string, more: Omit<Toast, 'text'> = {}): void {
  useOverlays.setState({toast: {text, ...more}});
}

export function toastWithUndo(text: string, undo: () => unknown): void {
  toast(text, {action: {label: useTranslations.getState().patient('common.undo'), onPress: () => void undo()}});
}

export function dismissToast(): void {
  useOverlays.setState({toast: null});
}

export function dismissFailure(succeeded: object): void {
  if (useOverlays.getState().toast?.failed === succeeded) dismissToast();
}

/** Answers an open question with no, and takes a toast away. */
export function clearOverlays(): void {
  useOverlays.getState().question?.answer(false);
  dismissToast();
}

// They name patients, and a question's answer would act under the next identity.
onIdentityEnd('staff', clearOverlays);
onIdentityEnd('patient', clearOverlays);
