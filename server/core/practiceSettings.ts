import type {PracticeSettings} from '#common/contract/practices';
import {practiceLink} from '#common/domain/practice/practiceCode';
import type {Scope} from '#server/db/scope';
import type {Services} from './services';

export const settingsView = ({practice}: Scope, {publicUrl}: Services): PracticeSettings => ({
  logoUrl: practice.logoId && `/logos/${practice.logoId}`,
  link: practiceLink(publicUrl, practice.code),
  ...practice,
});

export const currentSettings = ({scope, services}: {scope: Scope; services: Services}): PracticeSettings =>
  settingsView(scope, services);
