import type {Words} from '../../words';
import type {appointments as english} from '../en/appointments';

export const appointments: Words<typeof english> = {};
