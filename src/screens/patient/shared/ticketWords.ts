import type {PublicQueue} from '../../../common/contract/queues';
import type {PatientKey, Translate} from '../../../common/i18n';

export const callSentence = (t: Translate<PatientKey>, roomName: string | null): string =>
  roomName ? t('wait.called.room', {room: roomName}) : t('wait.called.reception');

/** "3 waiting, about 36 min" */
export const lengthSentence = (t: Translate<PatientKey>, {length, etaMinutes}: PublicQueue): string =>
  length === 0
    ? t('home.nobodyWaiting')
    : `${t('home.waiting', {count: length})}, ${t('wait.about', {minutes: etaMinutes})}`;
