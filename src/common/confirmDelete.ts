import {useTranslations} from './i18n';
import {confirm} from './overlays';

export const confirmDelete = (title: string, ...sentences: (string | false | undefined)[]): Promise<boolean> =>
  confirm({
    title,
    body: sentences.filter(Boolean).join(' '),
    confirmLabel: useTranslations.getState().patient('common.delete'),
    destructive: true,
  });
