import type {Words} from '../../words';
import type {privacy as english} from '../en/privacy';

export const privacy: Words<typeof english> = {
  delete: {
    button: 'Verilerimi sil',
    question: 'Tüm verileriniz silinsin mi?',
    warning:
      'Sıradaki yerinizi kaybedersiniz, randevularınız iptal edilir; mesajlarınız, talepleriniz ve formlarınız tüm muayenehanelerden ve bu cihazdan silinir. Bu işlem geri alınamaz.',
    confirm: 'Hepsini sil',
    done: 'Verileriniz silindi.',
    onlyOnServer:
      'Muayenehanelerden silindi, ancak bu cihazın belleği temizlenemedi. Lütfen cihaz ayarlarından temizleyin.',
  },
};
