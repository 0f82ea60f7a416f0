import {useTranslations} from '#common/i18n';
import {toast} from '#common/overlays';
import {copyText} from '#common/platform/files';

export async function copyWithToast(text: string, failureText?: string): Promise<void> {
  const words = useTranslations.getState().patient;
  toast(
    await copyText(text).then(
      () => words('common.copied'),
      () => failureText ?? words('problems.unknown'),
    ),
  );
}
