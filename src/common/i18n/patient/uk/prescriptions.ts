import type {Words} from '../../words';
import type {prescriptions as english} from '../en/prescriptions';

export const prescriptions: Words<typeof english> = {
  title: 'Запит на рецепт',
  yours: 'Ваші рецепти',
  medication: 'Які ліки вам потрібні?',
  medicationHint: 'Назва й дозування, як на упаковці.',
  name: 'Як звати пацієнта?',
  note: 'Примітка для практики',
  send: 'Надіслати запит',
  sent: 'Ваш запит надіслано.',
  sentAt: 'Запит: {{when}}',
  another: 'Ще один запит',
  continueDraft: 'Продовжити чернетку',
  next: {
    open: 'Практика отримала ваш запит. Відповідь з’явиться тут.',
    card_needed: 'Спершу завітайте до практики: потрібна ваша {{card}}.',
    declined: 'Якщо маєте запитання, зверніться до практики.',
  },
  pickup: {
    e_prescription: 'Це електронний рецепт. Ідіть одразу до аптеки. Вам знадобиться {{card}}.',
    paper: 'Заберіть паперовий рецепт у реєстратурі практики.',
    medicine: 'Заберіть ліки в реєстратурі практики.',
    unknown: 'Будь ласка, зверніться до реєстратури практики.',
  },
  problems: {prescription_limit: 'У вас забагато відкритих запитів. Дочекайтеся відповіді практики.'},
};
