import type {Words} from '../../words';
import type {hours as english} from '../en/hours';

export const hours: Words<typeof english> = {};
