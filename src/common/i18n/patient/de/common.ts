import type {Words} from '../../words';
import type {common as english} from '../en/common';

export const common: Words<typeof english> = {};
