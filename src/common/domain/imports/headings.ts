import type {StaffLanguage} from '../languages';
import type {Field} from './terms';

/** The columns of our own export, in order. */
export const OWN_HEADINGS = {
  date: {de: 'Datum', en: 'Date', fr: 'Date', it: 'Data'},
  time: {de: 'Uhrzeit', en: 'Time', fr: 'Heure', it: 'Ora'},
  minutes: {de: 'Minuten', en: 'Minutes', fr: 'Minutes', it: 'Minuti'},
  calendar: {de: 'Behandler', en: 'Doctor', fr: 'Médecin', it: 'Medico'},
  name: {de: 'Vor- und Nachname', en: 'First and last name', fr: 'Prénom et nom', it: 'Nome e cognome'},
  birthDate: {de: 'Geburtsdatum', en: 'Date of birth', fr: 'Date de naissance', it: 'Data di nascita'},
  phone: {de: 'Telefon', en: 'Phone', fr: 'Téléphone', it: 'Telefono'},
  email: {de: 'E-Mail', en: 'Email', fr: 'E-mail', it: 'E-mail'},
  kind: {de: 'Art', en: 'Kind', fr: 'Type', it: 'Tipo'},
  reason: {de: 'Grund', en: 'Reason', fr: 'Motif', it: 'Motivo'},
  squeezed: {de: 'Eingeschoben', en: 'Squeezed in', fr: 'Intercalé', it: 'Inserito in più'},
} satisfies Partial<Record<Field, Record<StaffLanguage, string>>>;

/** Other programs' headings. Where two columns could fill one field, the heading that stands earlier wins. */
const HEADINGS: Partial<Record<Field, string>> = {
  date: `Termindatum, Beginnt am, Startdatum, Anfangsdatum, Start date, Appointment date, Date de début, Date du RDV,
    Data inizio, Data di inizio, Datum und Uhrzeit, Datum Uhrzeit, Datum Zeit, Date time, Termin am, Termin, Tag, Day, Jour, Giorno`,
  time: `Beginnt um, Beginn, Startzeit, Anfangszeit, Terminbeginn, Terminzeit, Uhrzeit von, Zeit von, Start time,
    Appointment time, Start, Starts at, Begin, Anfang, Zeit, Von, From, Début, Heure de début, Ora inizio, Ora di inizio, Inizio, Orario`,
  endDate: 'Endet am, Enddatum, End date, Date de fin, Data fine, Data di fine',
  endTime: `Endet um, Ende, Endzeit, Terminende, Uhrzeit bis, Zeit bis, Bis, End time, End, Ends at, To, Until, Fin,
    Heure de fin, Ora fine, Ora di fine, Fine`,
  minutes: `Dauer, Termindauer, Dauer in Minuten, Dauer Minuten, Dauer Min, Dauer des Termins, Länge, Min, Duration,
    Duration minutes, Length, Durée du RDV, Durée, Durata`,
  name: 'Betreff, Subject, Summary, Objet, Oggetto, Vorname Nachname',
  surnameFirst: `Patient, Patientin, Patient in, Patientenname, Name des Patienten, Name Vorname, Nachname Vorname,
    Patient name, Full name, Paziente, Name, Nom`,
  firstName: `Vorname, Patient Vorname, Vorname Patient, Vorname des Patienten, First name, Given name,
    Patient first name, Prénom du patient, Prénom, Nome`,
  lastName: `Nachname, Familienname, Zuname, Patient Nachname, Nachname Patient, Nachname des Patienten, Last name,
    Surname, Family name, Patient last name, Nom du patient, Nom de famille, Cognome`,
  birthDate: 'Geb.-Datum, Geb.-Dat., Geb., Geb. am, Geboren, Geboren am, Geburtstag, Birth date, Birthday, DOB, Born',
  mobile: `Mobil, Handy, Natel, Mobiltelefon, Mobilnummer, Handynummer, Telefon mobil, Mobile, Mobile phone, Cell,
    Téléphone portable, Portable, Cellulare`,
  phone: 'Telefonnummer, Tel, Tel.-Nr., Rufnummer, Festnetz, Phone number, Telephone, Téléphone secondaire',
  email: 'E-Mail-Adresse, Mail, Email address, Email du patient, Courriel',
  reason: `Besuchsgrund, Termingrund, Behandlungsgrund, Anlass, Motif du RDV, Terminart, Termintyp, Terminkategorie,
    Appointment type, Reason for visit, Leistung, Behandlung, Service, Beschreibung, Description, Descrizione,
    Bemerkung, Bemerkungen, Notiz, Notizen, Kommentar, Notes, Note, Comment`,
  calendar: `Terminkalender, Kalender, Agenda, Arzt, Ärztin, Arzt Ärztin, Behandlerin, Behandler in, Therapeut,
    Calendar, Provider, Practitioner, Physician, Praticien, Ressource, Resource, Mitarbeiter`,
  status: 'Status, Terminstatus, Statut, Stato',
  cancelled: 'Abgesagt, Storniert, Gelöscht, Cancelled, Canceled, Annulé, Annullato',
  allDay: 'Ganztägiges Ereignis, Ganztägig, All day event, All day, Journée entière, Giornata intera',
};

/** Letters only, without accents, and the same for "ä" and "ae". */
export const plain = (text: string): string =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replace(/([aou])e/g, '$1');

const KNOWN = new Map(
  [
    ...Object.entries(OWN_HEADINGS).map(([field, headings]) => [field, Object.values(headings).join()] as const),
    ...Object.entries(HEADINGS),
  ]
    .flatMap(([field, headings]) => headings.split(',').map(heading => [plain(heading), field as Field] as const))
    .map(([heading, field], rank) => [heading, {field, rank}]),
);

/** A unit or a note in brackets may follow: `Dauer (Min.)`. */
const lookUp = (heading: string): {field: Field; rank: number} | undefined =>
  KNOWN.get(plain(heading)) ?? KNOWN.get(plain(heading.replace(/[([].*/s, '')));

export const countKnown = (headings: readonly string[]): number => headings.filter(lookUp).length;

/** What each column holds, going by its heading. No field comes twice. */
export function fieldsOf(headings: readonly string[]): Field[] {
  const fields = headings.map((): Field => 'ignored');
  const known = headings.flatMap((heading, column) => {
    const match = lookUp(heading);
    return match ? [{...match, column}] : [];
  });
  for (const {field, column} of known.sort((a, b) => a.rank - b.rank)) {
    if (!fields.includes(field)) fields[column] = field;
  }
  const renamed = (from: Field, to: Field): void => {
    if (fields.includes(from) && !fields.includes(to)) fields[fields.indexOf(from)] = to;
  };
  // "Name" beside "Vorname" is the surname.
  if (fields.includes('firstName')) renamed('surnameFirst', 'lastName');
  renamed('kind', 'reason');
  return fields;
}
