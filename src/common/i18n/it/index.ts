import 'moment/locale/it';

export {firstPage as words} from './firstPage';
