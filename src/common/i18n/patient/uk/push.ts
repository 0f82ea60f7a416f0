import type {Words} from '../../words';
import type {push as english} from '../en/push';

export const push: Words<typeof english> = {
  keepOpen: 'Не закривайте цю сторінку',
  why: 'Інакше ми не зможемо повідомити, коли настане ваша черга.',
  turnOn: 'Увімкнути сповіщення',
  blocked: 'Або дозвольте сповіщення в налаштуваннях.',
  soundOff: 'Звук вимкнено: ви не почуєте виклику',
  soundOn: 'Увімкнути звук',
  screenOff: 'Екран може згаснути',
  screenOn: 'Не вимикати екран',
  open: 'Відкрити',
  channels: {calls: 'Ваша черга', updates: 'Повідомлення та нагадування'},
};
