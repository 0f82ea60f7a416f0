import type {Words} from '../../words';
import type {device as english} from '../en/device';

export const device: Words<typeof english> = {
  notDownloaded: {
    title: 'Для цієї сторінки потрібен інтернет',
    hint: 'Вона відкриється сама, щойно з’явиться з’єднання.',
  },
  crashed: {
    title: 'Щось пішло не так',
    body: 'Не вдалося показати цю сторінку. Ваше місце в черзі й усе, що ви вже надіслали, збережено.',
    tryAgain: 'Спробувати ще раз',
    startOver: 'Повернутися на початок',
  },
};
