import type {Words} from '../../words';
import type {chat as english} from '../en/chat';

export const chat: Words<typeof english> = {};
