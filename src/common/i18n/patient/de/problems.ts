import type {Words} from '../../words';
import type {problems as english} from '../en/problems';

export const problems: Words<typeof english> = {
  offline: 'Sie sind offline. Verbinden Sie sich mit dem Internet und versuchen Sie es erneut.',
  network: 'Der Server ist nicht erreichbar. Prüfen Sie Ihre Verbindung und versuchen Sie es erneut.',
  unknown: 'Das hat nicht geklappt. Bitte versuchen Sie es erneut.',
  invalid_input: 'Eine Eingabe stimmt nicht. Bitte prüfen Sie Ihre Angaben.',
  unauthorized: 'Sie sind nicht mehr angemeldet. Bitte melden Sie sich erneut an.',
  forbidden: 'Dafür fehlt Ihnen die Berechtigung. Wenden Sie sich an die Praxisleitung.',
  practice_suspended: 'Diese Praxis ist derzeit online nicht verfügbar. Bitte rufen Sie dort an.',
  not_found: 'Das gibt es nicht mehr. Es ist wohl abgelaufen oder wurde gelöscht.',
  too_large: 'Das ist zu groß zum Senden. Bitte kürzen oder verkleinern Sie es.',
  key_reused:
    'Das wurde schon mit anderen Angaben gesendet. Prüfen Sie, was gespeichert ist, und versuchen Sie es erneut.',
  too_many_requests: 'Zu viele Versuche. Warten Sie ein paar Minuten und versuchen Sie es erneut.',
  server_error: 'Bei uns ist ein Fehler aufgetreten. Bitte versuchen Sie es erneut.',
  unavailable: 'Der Dienst ist gerade nicht verfügbar. Versuchen Sie es gleich noch einmal.',
  required: 'Bitte füllen Sie dieses Feld aus.',
  invalid: 'Diese Angabe stimmt nicht. Bitte prüfen Sie sie.',
  too_long: 'Verwenden Sie höchstens {{limit}} Zeichen.',
  too_many: 'Es sind höchstens {{limit}} möglich.',
  too_high: 'Geben Sie höchstens {{limit}} ein.',
  too_low: 'Geben Sie mindestens {{limit}} ein.',
  not_a_number: 'Geben Sie eine ganze Zahl ein, zum Beispiel 15.',
  invalid_phone: 'Geben Sie eine Telefonnummer ein, zum Beispiel 040 123456.',
  invalid_email: 'Geben Sie eine E-Mail-Adresse ein, zum Beispiel name@example.com.',
  invalid_date: 'Geben Sie ein gültiges Datum ein, zum Beispiel 14.03.1948.',
  ambiguous_date: 'Tag und Monat sind nicht eindeutig. Schreiben Sie Tag.Monat.Jahr, zum Beispiel 14.03.1948.',
  short_year: 'Schreiben Sie das Jahr mit vier Ziffern, zum Beispiel 1948.',
  invalid_time: 'Geben Sie eine Uhrzeit ein, zum Beispiel 08:30.',
  invalid_color: 'Geben Sie einen Farbcode ein, zum Beispiel #00AA77.',
};
