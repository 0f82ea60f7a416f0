import 'moment/locale/uk';

export {firstPage as words} from './firstPage';
