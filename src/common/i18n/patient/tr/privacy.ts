import type {Words} from '../../words';
import type {privacy as english} from '../en/privacy';

export const privacy: Words<typeof english> = {};
