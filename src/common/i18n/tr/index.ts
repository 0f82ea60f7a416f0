import 'moment/locale/tr';

export {firstPage as words} from './firstPage';
