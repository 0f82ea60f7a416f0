import {randomBytes} from 'node:crypto';
import {gdtOutRoutes, gdtProblems, type Subject} from '#common/contract/gdt';
import {likenessOf} from '#common/domain/gdt/patient';
import {staffLanguageFor} from '#common/domain/languages';
import {dayOf, isoOrNull, wallTimeOf} from '#common/domain/time';
import type {Staff} from '#server/core/caller';
import {implement} from '#server/core/feature';
import {Refusal} from '#server/core/refusal';
import type {Scope} from '#server/db/scope';
import {recordPdf} from '#server/features/requests';
import {GDT_WORDS} from '#server/words/gdt';
import type {PatientRecord} from './format/readPatients';
import {keepNumber} from './patientNumbers';
import {findSentPatient} from './sentPatients';
import {asText, documentOf, patientOf} from './subjects';

/** The number always comes from the practice software, so no slip in typing can reach another patient's record. */
async function patientToFileUnder(
  scope: Scope,
  caller: Staff,
  {subject, sentPatientId, confirmed}: {subject?: Subject; sentPatientId: string; confirmed?: boolean},
): Promise<PatientRecord & {patientNumber: string}> {
  const {patientNumber, ...patient} = await findSentPatient(scope, sentPatientId);
  const named = subject && (await patientOf(scope, caller, subject));
  if (!patientNumber) throw new Refusal(gdtProblems.gdt_no_number);
  if (named && !confirmed && likenessOf(patient, {...named, name: named.name ?? ''}) !== 'same')
    throw new Refusal(gdtProblems.gdt_other_patient);
  return {patientNumber, ...patient};
}

/** Eight characters and an ending, which old programs need. Some only link to the file, so it must never be reused. */
const newPdfName = (): string =>
  `W${[...randomBytes(7)].map(byte => (byte % 36).toString(36).toUpperCase()).join('')}.pdf`;

const pathIn = (folder: string, name: string): string =>
  /[^\\/]$/.test(folder) ? `${folder}${folder.includes('/') ? '/' : '\\'}${name}` : folder + name;

export const outgoingEndpoints = implement(gdtOutRoutes, {
  ask: {
    unscoped: async ({query}) => ({base64: (await import('./format')).writePatientRequest(query).toString('base64')}),
  },
  async filing({scope, caller, query}) {
    const named = await patientOf(scope, caller, query);
    const row = await scope.findRow('patientNumbers', query.id);
    return {...named, patientNumber: row ? scope.open(row, 'number') : null, filedAt: isoOrNull(row?.filedAt ?? null)};
  },
  result: {
    async unscoped({caller, body, language, read}) {
      const {writeResult} = await import('./format');
      const chosen = staffLanguageFor(language);
      return read(async scope => {
        const {now, practice} = scope;
        const patient = await patientToFileUnder(scope, caller, body);
        const document = await documentOf(scope, caller, body.subject, chosen);
        const pdfName = newPdfName();
        const file = writeResult(
          {...body, softwareName: patient.sender ?? body.softwareName},
          {
            patient,
            procedure: patient.procedure ?? body.procedure,
            day: dayOf(now, practice.timeZone),
            time: wallTimeOf(now, practice.timeZone),
            title: document.text.title,
            text: asText(document),
            continued: GDT_WORDS[chosen].continued,
            pdfPath: pathIn(body.folderPath, pdfName),
          },
        );
        return {base64: file.toString('base64'), pdfName};
      });
    },
  },
  pdf: {
    async unscoped({caller, query: {kind = 'request', id}, language, services, read}) {
      const subject = id === undefined ? undefined : {kind, id};
      const document = await read(scope => documentOf(scope, caller, subject, staffLanguageFor(language)));
      return {bytes: await recordPdf(services, document), name: 'record.pdf'};
    },
  },
  async filed({scope, caller, body}) {
    const {kind, id} = body.subject;
    const {patientNumber} = await patientToFileUnder(scope, caller, body);
    await keepNumber(scope, kind === 'chat' ? {threadId: id} : {contactId: id}, patientNumber, scope.now);
    await scope.updateRow('gdtPatients', body.sentPatientId, {putAway: true});
  },
});
