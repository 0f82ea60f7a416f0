import type {Words} from '../../words';
import type {forms as english} from '../en/forms';

export const forms: Words<typeof english> = {
  none: 'Немає опублікованих форм',
  noneHint: 'Для цієї практики нічого заповнювати не потрібно.',
  questions_one: '{{count}} запитання',
  questions_few: '{{count}} запитання',
  questions_many: '{{count}} запитань',
  questions_other: '{{count}} запитання',
  draft: 'Чернетка',
  yours: 'Що ви надіслали',
  sent: 'Надіслано',
  read: 'Прочитано практикою',
  name: 'Як звати пацієнта?',
  dateHint: 'Наприклад, 14.03.1948',
  chooseOne: 'Оберіть «Так» або «Ні».',
  noAnswer: 'Без відповіді',
  send: 'Надіслати форму',
  thanks: 'Вашу форму надіслано',
  thanksHint: 'У розділі «Форми» видно, коли практика її прочитає.',
  gone: 'Ця форма більше не доступна',
  goneHint: 'Запитайте в практики, чи ще потрібні ваші відповіді.',
  problems: {submission_limit: 'Сьогодні ви надіслали забагато форм. Зверніться до реєстратури.'},
};
