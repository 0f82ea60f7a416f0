import type {Words} from '../../words';
import type {workflows as english} from '../en/workflows';

export const workflows: Words<typeof english> = {};
