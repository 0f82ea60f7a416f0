import type {Words} from '../../words';
import type {branding as english} from '../en/branding';

export const branding: Words<typeof english> = {};
