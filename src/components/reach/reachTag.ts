import type {Reach} from '#common/contract/reach';
import type {StaffKey, Translate} from '#common/i18n';
import type {Tone} from '#common/theme';
import type {IconName} from '#components/ui/Icon';

export const CHANNEL_ICONS = {push: 'bell', mail: 'mail', sms: 'message-square'} as const;

const LOOKS: Record<Exclude<Reach['state'], 'ready'>, {icon: IconName; tone: Tone}> = {
  pending: {icon: 'send', tone: 'neutral'},
  held: {icon: 'moon', tone: 'neutral'},
  delayed: {icon: 'clock', tone: 'warning'},
  sent: {icon: 'check', tone: 'info'},
  delivered: {icon: 'check-circle', tone: 'success'},
  failed: {icon: 'alert-circle', tone: 'error'},
  stopped: {icon: 'bell-off', tone: 'warning'},
  unreachable: {icon: 'bell-off', tone: 'warning'},
};

export function reachTag(t: Translate<StaffKey>, reach: Reach): {label: string; icon: IconName; tone: Tone} {
  const channel = reach.channel ?? 'push';
  if (reach.state === 'ready')
    return {label: t(`reach.ready.${channel}`), icon: CHANNEL_ICONS[channel], tone: 'neutral'};
  return {label: t(`reach.states.${reach.state}`, {channel: t(`reach.channels.${channel}`)}), ...LOOKS[reach.state]};
}
