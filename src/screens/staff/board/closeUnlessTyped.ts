import {useSpeech} from '../../../common/i18n';
import {confirm} from '../../../common/overlays';
import {closeDialog} from './deskState';

/** Closes the dialog, and asks first if that would lose something. */
export async function closeUnlessTyped(typed: boolean): Promise<void> {
  const t = useSpeech.getState().patient;
  const question = {
    title: t('common.discard.title'),
    body: t('common.discard.body'),
    confirmLabel: t('common.discard.confirm'),
    cancelLabel: t('common.discard.keep'),
    destructive: true,
  };
  if (!typed || (await confirm(question))) closeDialog();
}
