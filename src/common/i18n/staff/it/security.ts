import type {Words} from '../../words';
import type {security as english} from '../en/security';

export const security: Words<typeof english> = {};
