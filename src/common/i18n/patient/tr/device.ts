import type {Words} from '../../words';
import type {device as english} from '../en/device';

export const device: Words<typeof english> = {};
