import type {ReactElement, ReactNode} from 'react';
import {unlessTyped, useAskBeforeClosing} from '#common/discard';
import {useWords} from '#common/i18n';
import {Button, type ButtonProps} from '#components/ui/Button';
import {Dialog} from './Dialog';

interface Props {
  title: string;
  /** The main button; Save unless it has a label. */
  submit: Omit<ButtonProps, 'label'> & {label?: string};
  /** Closing then asks first. */
  changed?: boolean;
  /** What is typed comes back after a reload. */
  keepsDraft?: boolean;
  wide?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A dialog around a form, which never loses what was typed without a question. */
export function FormDialog({title, submit, changed = false, keepsDraft, wide, onClose, children}: Props): ReactElement {
  const t = useWords();
  const close = unlessTyped(changed, onClose);
  useAskBeforeClosing(changed && !keepsDraft);
  const actions = (
    <>
      <Button label={t('common.save')} {...submit} />
      <Button variant="secondary" label={t('common.cancel')} onPress={close} />
    </>
  );
  return (
    <Dialog title={title} wide={wide} onClose={close} actions={actions}>
      {children}
    </Dialog>
  );
}
