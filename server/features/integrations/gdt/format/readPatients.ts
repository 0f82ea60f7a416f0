import {Email} from '#common/contract/fields';
import {fileProblems} from '#common/contract/gdt';
import {check} from '#common/contract/problems';
import type {SentPerson} from '#common/domain/gdt/patient';
import {cleanLine, readDate} from '#common/domain/input/typed';
import type {Country} from '#common/domain/practice/countries';
import type {Day} from '#common/domain/time';
import {readPhone} from '#server/core/phone';
import {Refusal} from '#server/core/refusal';
import {decoderFor} from './charsets';
import {asAscii, readRecords, type Field} from './records';

export interface PatientRecord extends SentPerson {
  patientNumber: string | null;
  phone: string | null;
  email: string | null;
  /** Sent to look at a result, which says nothing about the patient being here. */
  onlyToShow: boolean;
  /** A result goes back to this sender, under this procedure code. */
  sender: string | null;
  procedure: string | null;
}

const SHOW_RESULT = '6311';
const SEND_A_PATIENT = ['6301', '6302', SHOW_RESULT];
/** Well over the standard's 28, which programs exceed. */
const LONGEST_CONTENT = 254;

const badField = (field: string, cause: string): Refusal =>
  new Refusal(fileProblems.gdt_bad_field, {message: `Field ${field} ${cause}`, details: {field}});

/** In GDT 3 a doctor's name has the same field as the patient's, in another object. */
function patientFields(record: Field[]): Field[] {
  const inPatient = record.filter(({objects}) => objects.some(name => /^Obj_(0045|Patient)$/i.test(name)));
  return inPatient.length > 0 ? inPatient : record.filter(({objects}) => objects.length === 0);
}

function readBirthDate(text: string | null): Day | null {
  // Zeros stand for what is not known.
  if (!text || /^00\d{6}$|^\d{4}0000$|^0+$/.test(text)) return null;
  const {value} = [text, text.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')].map(readDate).find(one => one.value) ?? {};
  if (!value) throw badField('3103', 'is no date of birth in the form DDMMYYYY or YYYYMMDD');
  return value;
}

function readPatient(record: Field[], country: Country): PatientRecord {
  const decode = decoderFor(record);
  function valuesIn(fields: Field[], ...wanted: string[]): string[] {
    const lines = wanted.flatMap(one => fields.filter(({field}) => field === one));
    return lines.flatMap(line => {
      const value = cleanLine(decode(line));
      if (value.length > LONGEST_CONTENT) throw badField(line.field, 'is too long');
      return value || [];
    });
  }
  const own = patientFields(record);
  const valueOf = (field: string, fields = own): string | null => valuesIn(fields, field)[0] ?? null;
  const [patientNumber, lastName] = [valueOf('3000'), valueOf('3101')];
  if (!patientNumber && !lastName) throw new Refusal(fileProblems.gdt_no_patient);
  const phones = valuesIn(own, '3618', '7331', '3626', '7330')
    .slice(0, 10)
    .flatMap(typed => readPhone(typed, country) ?? []);
  return {
    patientNumber,
    lastName,
    firstName: valueOf('3102'),
    namePrefix: valueOf('3100') ?? valueOf('3120'),
    birthDate: readBirthDate(valueOf('3103')),
    phone: (phones.find(({isMobile}) => isMobile) ?? phones[0])?.e164 ?? null,
    email: valuesIn(own, '3619', '7335').flatMap(typed => check(Email, typed).value ?? [])[0] ?? null,
    onlyToShow: asAscii(record[0]) === SHOW_RESULT,
    sender: valueOf('8316', record),
    procedure: valueOf('8402', record),
  };
}

/** A file may hold several records. More than these are an export, which no desk has sent with one key. */
const MOST_PATIENTS = 10;

/** The file's patients, each once; never none. */
export function readPatients(file: Buffer, country: Country): PatientRecord[] {
  const records = readRecords(file);
  const sending = records.filter(([type]) => SEND_A_PATIENT.includes(asAscii(type) ?? ''));
  if (sending.length === 0) {
    const type = /^\d{4}$/.exec(asAscii(records[0]?.[0]) ?? '')?.[0];
    if (!type) throw new Refusal(fileProblems.gdt_not_gdt);
    const what = type === '6310' ? 'is a result addressed to the practice software' : 'sends no patient';
    const message = `Record type ${type} ${what}; only 6301, 6302 and 6311 are read`;
    throw new Refusal(fileProblems.gdt_record_type, {message, details: {type}});
  }
  if (sending.length > MOST_PATIENTS) throw badField('8000', `opens more than ${MOST_PATIENTS} records`);
  const patients = sending.map(record => readPatient(record, country));
  return patients.filter((patient, index) => index === patients.findIndex(other => isSameSent(patient, other)));
}

const isSameSent = (one: PatientRecord, other: PatientRecord): boolean =>
  one.patientNumber === other.patientNumber && one.lastName === other.lastName && one.firstName === other.firstName;
