import type {patientFamily as english} from '../en/patientFamily';
import type {Words} from '../words';

export const patientFamily: Words<typeof english> = {
  family: {
    forWhom: 'Для кого?',
    someoneElse: 'Інша особа',
    forget: 'Забути на цьому пристрої: {{name}}',
    tickets: 'Усі на цьому пристрої',
    called: 'Настала черга: {{name}}',
    checkInAll: 'Зареєструватися разом',
    together: 'Для: {{names}}. Цей телефон стежитиме за чергою кожного.',
    checkInOnly: 'Зареєструвати лише: {{name}}',
    lastFree: 'З цього пристрою тут можна мати {{limit}} записи одночасно. Цей буде останнім.',
    phoneForMore: 'Щоб записатися ще, зателефонуйте до практики.',
  },
};
