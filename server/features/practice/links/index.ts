import type {Feature} from '#server/core/feature';
import {claimEndpoints} from './claims';
import {contactEndpoints} from './contacts';
import {deskMessageEndpoints} from './deskMessages';

export const links: Feature = {endpoints: [...claimEndpoints, ...contactEndpoints, ...deskMessageEndpoints]};
