import type {Words} from '../../words';
import type {rooms as english} from '../en/rooms';

export const rooms: Words<typeof english> = {};
