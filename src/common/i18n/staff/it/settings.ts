import type {Words} from '../../words';
import type {settings as english} from '../en/settings';

export const settings: Words<typeof english> = {};
