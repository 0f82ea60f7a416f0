import {useSpeech} from '../../../common/i18n';
import {toast} from '../../../common/overlays';
import {copyText} from '../../../common/platform/files';

export async function copyWithToast(text: string): Promise<void> {
  const words = useSpeech.getState().patient;
  toast(
    await copyText(text).then(
      () => words('common.copied'),
      () => words('problems.unknown'),
    ),
  );
}
