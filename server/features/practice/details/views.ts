import type {Practice} from '#common/contract/practices';
import {settingsView} from '#server/core/practiceSettings';
import type {Services} from '#server/core/services';
import type {Scope} from '#server/db/scope';
import {absenceViews} from '#server/features/booking';
import {offeredChannels} from '#server/features/notify';
import {publicHours, publicQueues} from '#server/features/queue';

export const practiceView = async (scope: Scope, services: Services): Promise<Practice> => ({
  queues: await publicQueues(scope),
  hours: await publicHours(scope),
  channels: offeredChannels(scope),
  absences: await absenceViews(scope),
  ...settingsView(scope, services),
});
