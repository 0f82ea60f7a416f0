import type {PatientKey, Translate} from '../../../common/i18n';
import {confirm} from '../../../common/overlays';

export const mayDiscard = (t: Translate<PatientKey>): Promise<boolean> =>
  confirm({
    title: t('common.discard.title'),
    body: t('common.discard.body'),
    confirmLabel: t('common.discard.confirm'),
    cancelLabel: t('common.discard.keep'),
    destructive: true,
  });
