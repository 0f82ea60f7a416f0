import {storeOver} from './storage.web';
import type {Store} from './types';

export const tabStorage: Store = storeOver(() => sessionStorage);
