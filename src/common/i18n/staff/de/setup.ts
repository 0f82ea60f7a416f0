import type {Words} from '../../words';
import type {setup as english} from '../en/setup';

export const setup: Words<typeof english> = {};
