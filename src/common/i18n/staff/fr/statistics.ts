import type {Words} from '../../words';
import type {statistics as english} from '../en/statistics';

export const statistics: Words<typeof english> = {};
