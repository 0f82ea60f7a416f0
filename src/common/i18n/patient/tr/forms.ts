import type {Words} from '../../words';
import type {forms as english} from '../en/forms';

export const forms: Words<typeof english> = {
  none: 'Yayımlanmış form yok',
  noneHint: 'Bu muayenehane için doldurulacak bir şey yok.',
  questions_one: '{{count}} soru',
  questions_other: '{{count}} soru',
  draft: 'Taslak',
  yours: 'Gönderdikleriniz',
  sent: 'Gönderildi',
  read: 'Muayenehane okudu',
  name: 'Hastanın adı nedir?',
  dateHint: 'Örneğin 14.03.1948',
  chooseOne: 'Evet veya Hayır’ı seçin.',
  noAnswer: 'Yanıt yok',
  send: 'Formu gönder',
  thanks: 'Formunuz gönderildi',
  thanksHint: 'Muayenehane okuduğunda bunu Formlar altında görürsünüz.',
  gone: 'Bu form artık sunulmuyor',
  goneHint: 'Yanıtlarınıza hâlâ gerek olup olmadığını muayenehaneye sorun.',
  problems: {submission_limit: 'Bugün çok fazla form gönderdiniz. Lütfen danışmaya sorun.'},
};
