import type {Words} from '../../words';
import type {queues as english} from '../en/queues';

export const queues: Words<typeof english> = {};
