import type {Words} from '../../words';
import type {prescriptions as english} from '../en/prescriptions';

export const prescriptions: Words<typeof english> = {};
