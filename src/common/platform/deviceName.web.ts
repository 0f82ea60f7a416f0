import {deviceNameOf} from '../domain/deviceName';

export const deviceName = (): string | undefined => deviceNameOf(navigator.userAgent);
