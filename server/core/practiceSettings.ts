import type {PracticeSettings} from '../../src/common/contract/practices';
import {practiceLink} from '../../src/common/domain/practiceCode';
import type {Scope} from './scope';
import type {Services} from './services';

export const settingsView = ({practice}: Scope, {publicUrl}: Services): PracticeSettings => ({
  ...practice,
  logoUrl: practice.logoId && `/logos/${practice.logoId}`,
  link: practiceLink(publicUrl, practice.code),
});

export const currentSettings = ({scope, services}: {scope: Scope; services: Services}): PracticeSettings =>
  settingsView(scope, services);
