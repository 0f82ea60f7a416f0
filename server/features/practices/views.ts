import type {Practice, PracticeSettings} from '../../../src/common/contract/practices';
import {practiceLink} from '../../../src/common/domain/practiceCode';
import type {Scope} from '../../core/scope';
import type {Services} from '../../core/services';
import {publicQueues} from '../queues/views';

export const settingsView = ({practice}: Scope, {publicUrl}: Services): PracticeSettings => ({
  ...practice,
  logoUrl: practice.logoId && `/logos/${practice.logoId}`,
  link: practiceLink(publicUrl, practice.code),
});

export const currentSettings = ({scope, services}: {scope: Scope; services: Services}): PracticeSettings =>
  settingsView(scope, services);

export const practiceView = async (scope: Scope, services: Services): Promise<Practice> => ({
  ...settingsView(scope, services),
  queues: await publicQueues(scope),
});
