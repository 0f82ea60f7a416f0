import type {Words} from '../../words';
import type {shell as english} from '../en/shell';

export const shell: Words<typeof english> = {};
