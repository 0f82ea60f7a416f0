import 'moment/locale/en-gb';

export {firstPage as words} from './firstPage';
