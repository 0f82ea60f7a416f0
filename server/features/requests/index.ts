// What patients send in: requests and forms, and when they are delivered.
import type {Feature} from '#server/core/feature';
import {delivery} from './delivery';
import {documents} from './documents';
import {files} from './files';
import {forms} from './forms';
import {inbox} from './inbox';
import {prescriptions} from './prescriptions';
import {records} from './records';
import {unanswered} from './unanswered';

export const requestsFeatures: Feature[] = [
  records,
  delivery,
  inbox,
  files,
  documents,
  forms,
  prescriptions,
  unanswered,
];

export {recordPdf, recordToPrint, type RecordToPrint} from './documents/recordPdf';
export {birthDateOf} from './forms/birthDate';
export {readFormCard} from './forms/cards';
export {publishedForm} from './forms/forms';
export {noteEndings} from './unanswered/endings';
export {linkedRequestView} from './records/linkedView';
export {findRequest} from './records/rows';
