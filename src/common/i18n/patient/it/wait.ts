import type {Words} from '../../words';
import type {wait as english} from '../en/wait';

export const wait: Words<typeof english> = {};
