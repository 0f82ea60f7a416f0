import type {Words} from '../../words';
import type {booking as english} from '../en/booking';

export const booking: Words<typeof english> = {};
