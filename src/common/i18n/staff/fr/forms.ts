import type {Words} from '../../words';
import type {forms as english} from '../en/forms';

export const forms: Words<typeof english> = {};
