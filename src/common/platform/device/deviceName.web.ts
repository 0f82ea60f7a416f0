import {deviceNameOf} from '#common/domain/input/deviceName';

export const deviceName = (): string | undefined => deviceNameOf(navigator.userAgent);
