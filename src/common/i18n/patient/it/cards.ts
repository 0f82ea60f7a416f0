import type {Words} from '../../words';
import type {cards as english} from '../en/cards';

export const cards: Words<typeof english> = {};
