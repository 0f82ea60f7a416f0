import {holidayRoutes, type ClosedDay} from '#common/contract/holidays';
import {staffLanguageFor} from '#common/domain/languages';
import type {Day} from '#common/domain/time';
import {useLanguage} from '#common/i18n';
import {useView} from '../useView';

/** For staff: public holidays, named in their language, and the practice's own closed days. Undefined while loading. */
export function useClosedDays(from: Day, until: Day): ClosedDay[] | undefined {
  const language = staffLanguageFor(useLanguage());
  return useView('staff', holidayRoutes.closedDays, {query: {from, until, language}}).data?.items;
}
