import type {Practice} from '../../../src/common/contract/practices';
import {settingsView} from '../../core/practiceSettings';
import type {Scope} from '../../core/scope';
import type {Services} from '../../core/services';
import {publicQueues} from '../queues/views';

export const practiceView = async (scope: Scope, services: Services): Promise<Practice> => ({
  ...settingsView(scope, services),
  queues: await publicQueues(scope),
});
