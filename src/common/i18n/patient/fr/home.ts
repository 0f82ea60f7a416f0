import type {Words} from '../../words';
import type {home as english} from '../en/home';

export const home: Words<typeof english> = {};
