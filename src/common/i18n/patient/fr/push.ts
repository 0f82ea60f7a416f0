import type {Words} from '../../words';
import type {push as english} from '../en/push';

export const push: Words<typeof english> = {};
