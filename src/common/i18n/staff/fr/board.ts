import type {Words} from '../../words';
import type {board as english} from '../en/board';

export const board: Words<typeof english> = {};
