import {useEffect} from 'react';
import {useTranslations} from './i18n';
import {confirm} from './overlays';
import {askBeforeClosing} from './platform/page/closing';

/** True at once where nothing was typed; otherwise it asks. */
export async function mayDiscard(typed: boolean): Promise<boolean> {
  const t = useTranslations.getState().patient;
  return (
    !typed ||
    confirm({
      title: t('common.discard.title'),
      body: t('common.discard.body'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.keep'),
      destructive: true,
    })
  );
}

/** For a dialog's `onClose`. */
export const unlessTyped = (typed: boolean, close: () => void) => (): void =>
  void mayDiscard(typed).then(may => may && close());

/** Has the browser ask before a reload, or closing the tab, loses what was typed. */
export function useAskBeforeClosing(typed: boolean): void {
  useEffect(() => (typed ? askBeforeClosing() : undefined), [typed]);
}
