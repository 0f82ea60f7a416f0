import type {Words} from '../../words';
import type {privacy as english} from '../en/privacy';

export const privacy: Words<typeof english> = {
  delete: {
    button: 'Видалити мої дані',
    question: 'Видалити всі ваші дані?',
    warning:
      'Ви втратите місце в черзі, ваші записи буде скасовано, а повідомлення, запити й форми видалено: в усіх практиках і на цьому пристрої. Цю дію не можна скасувати.',
    confirm: 'Видалити все',
    done: 'Ваші дані видалено.',
    onlyOnServer: 'У практиках дані видалено, але сховище пристрою очистити не вдалося. Очистьте його в налаштуваннях.',
  },
};
