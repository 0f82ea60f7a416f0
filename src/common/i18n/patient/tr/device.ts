import type {Words} from '../../words';
import type {device as english} from '../en/device';

export const device: Words<typeof english> = {
  notDownloaded: {
    title: 'Bu sayfa için bağlantı gerekiyor',
    hint: 'Yeniden çevrimiçi olduğunuzda kendiliğinden açılır.',
  },
  crashed: {
    title: 'Bir sorun oluştu',
    body: 'Bu sayfa gösterilemedi. Sıradaki yeriniz ve daha önce gönderdiğiniz her şey korunuyor.',
    tryAgain: 'Tekrar deneyin',
    startOver: 'Başa dönün',
  },
};
