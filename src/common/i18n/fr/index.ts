import 'moment/locale/fr';

export {firstPage as words} from './firstPage';
