import {useTranslations} from '#common/i18n';
import {toast} from '#common/overlays';

/** Says so when the printer, the clipboard or a phone's share sheet does not take something. True if it did. */
export async function handOver(handing: Promise<void>): Promise<boolean> {
  try {
    await handing;
    return true;
  } catch {
    toast(useTranslations.getState().patient('problems.unknown'));
    return false;
  }
}
