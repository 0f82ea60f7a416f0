import type {SmsGateway} from './gateway';
import {kannel} from './kannel';
import type {SmsSettings} from './settings';
import {seven} from './seven';

const PROVIDERS = {kannel, seven};

export const createSmsGateway = (settings: SmsSettings): SmsGateway => PROVIDERS[settings.provider](settings);
