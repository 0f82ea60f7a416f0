import type {ReactElement, ReactNode} from 'react';
import {useWords} from '../common/i18n';
import {confirm} from '../common/overlays';
import {Button, type ButtonProps} from './Button';
import {Dialog} from './Dialog';

interface Props {
  title: string;
  /** The main button; Save unless it has a label. */
  submit: Omit<ButtonProps, 'label'> & {label?: string};
  /** Closing then asks first. */
  changed: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A dialog around a form, which never loses what was typed without a question. */
export function FormDialog({title, submit, changed, onClose, children}: Props): ReactElement {
  const t = useWords();
  async function close(): Promise<void> {
    const question = {
      title: t('common.discard.title'),
      body: t('common.discard.body'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.keep'),
      destructive: true,
    };
    if (!changed || (await confirm(question))) onClose();
  }
  const actions = (
    <>
      <Button label={t('common.save')} {...submit} />
      <Button variant="secondary" label={t('common.cancel')} onPress={() => void close()} />
    </>
  );
  return (
    <Dialog title={title} onClose={() => void close()} actions={actions}>
      {children}
    </Dialog>
  );
}
