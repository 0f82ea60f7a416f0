// GDT's files. Loaded on first use, with the character sets' tables.
export {readPatients} from './readPatients';
export {writePatientRequest, writeResult} from './write';
