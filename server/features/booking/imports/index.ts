import {exportRoutes, importRoutes} from '#common/contract/imports';
import {staffLanguageFor, type Language} from '#common/domain/languages';
import {dayOf} from '#common/domain/time';
import {implement, type Feature, type FileAnswer} from '#server/core/feature';
import {record} from '#server/features/identity';
import {followClosedDays, tellAfterAbsence} from './confirmations';
import type {ImportRequest} from './plan';
import {importView} from './tables';

const LISTED = 20;

/** The entry is written first, and for a repeated request too, so that no file leaves without one. */
const exporting = (format: 'csv' | 'ics') =>
  async function download({
    caller,
    services,
    read,
    language,
  }: Pick<ImportRequest, 'caller' | 'services' | 'read'> & {language: Language}): Promise<FileAnswer> {
    const {bookingsAsCsv, bookingsAsIcs} = await import('./export');
    const today = await read(async ({now, practice}) => dayOf(now, practice.timeZone));
    const deed = {actor: caller.email, action: 'bookings_exported', subject: format.toUpperCase()};
    await services.store.write(caller.practiceId, scope => record(scope, deed));
    const write = format === 'csv' ? bookingsAsCsv : bookingsAsIcs;
    return {bytes: await read(scope => write(scope, staffLanguageFor(language))), name: `bookings_${today}.${format}`};
  };

// The work is loaded when it is first asked for, so that the server's start does not pay for it.
const importEndpoints = implement(importRoutes, {
  preview: {
    async unscoped(request) {
      const {planImport, previewOf, refuseOpenQuestion} = await import('./plan');
      const plan = await planImport(request);
      if (request.query.questions !== 'ask') refuseOpenQuestion(plan);
      return previewOf(plan);
    },
  },
  run: {
    async unscoped(request) {
      const {caller, query, services, language, write} = request;
      const {planImport, refuseOpenQuestion} = await import('./plan');
      const {beginImport, runImport} = await import('./runImport');
      const plan = await planImport(request);
      refuseOpenQuestion(plan);
      // A request that is sent again gets the same import here, and carries on with it.
      const begun = await write(caller.practiceId, scope => beginImport(scope, plan, query.tell ?? 'nothing'));
      return runImport(services, caller.practiceId, begun, plan, {squeezes: query.clashes === 'squeeze', language});
    },
  },
  async list({scope}) {
    const rows = (await scope.allRows('imports')).filter(({total}) => total > 0);
    const newest = rows.sort((a, b) => b.position - a.position).slice(0, LISTED);
    return {items: newest.map(row => importView(scope, row))};
  },
  takeBack: {
    async unscoped({caller, params, services, write}) {
      const {beginTakingBack, takeBack} = await import('./takeBack');
      await write(caller.practiceId, scope => beginTakingBack(scope, params.id));
      return takeBack(services, caller.practiceId, params.id);
    },
  },
});

export const imports: Feature = {
  endpoints: [
    ...importEndpoints,
    ...implement(exportRoutes, {csv: {unscoped: exporting('csv')}, ics: {unscoped: exporting('ics')}}),
  ],
  listeners: {closed_days_changed: followClosedDays, absence_ended: tellAfterAbsence},
};
