import type {Words} from '../../words';
import type {presets as english} from '../en/presets';

export const presets: Words<typeof english> = {};
