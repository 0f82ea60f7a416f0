import type {Store} from '../types';
import {storeOver} from './index.web';

export const tabStorage: Store = storeOver(() => sessionStorage);
