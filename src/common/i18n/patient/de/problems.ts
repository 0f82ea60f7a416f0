import type {Words} from '../../words';
import type {problems as english} from '../en/problems';

export const problems: Words<typeof english> = {};
