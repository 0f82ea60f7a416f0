import 'moment/locale/de';

export {firstPage as words} from './firstPage';
