import type {Words} from '../../words';
import type {account as english} from '../en/account';

export const account: Words<typeof english> = {};
