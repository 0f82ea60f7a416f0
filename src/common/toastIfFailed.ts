import {useTranslations} from '#common/i18n';
import {toast} from '#common/overlays';
import {copyText} from '#common/platform/files';

/** Says so when the printer, the clipboard or a phone's share sheet does not take something. True if it did. */
export async function toastIfFailed(handing: Promise<void>, failureText?: string): Promise<boolean> {
  try {
    await handing;
    return true;
  } catch {
    toast(failureText ?? useTranslations.getState().patient('problems.unknown'));
    return false;
  }
}

export async function copyWithToast(text: string, failureText?: string): Promise<void> {
  if (await toastIfFailed(copyText(text), failureText)) toast(useTranslations.getState().patient('common.copied'));
}
