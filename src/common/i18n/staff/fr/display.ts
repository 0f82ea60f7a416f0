import type {Words} from '../../words';
import type {display as english} from '../en/display';

export const display: Words<typeof english> = {};
