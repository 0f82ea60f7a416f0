import {endOf, type Timed} from '#common/domain/booking/booking';
import type {Language} from '#common/domain/languages';
import {practiceLink} from '#common/domain/practice/practiceCode';
import {HOUR, SECOND} from '#common/domain/time';
import type {FileAnswer} from '#server/core/feature';
import type {Scope} from '#server/db/scope';
import {linkToRecord} from '#server/features/notify';
import {WORDS} from '#server/words';
import {inOwnOrder} from '#server/words/inOrder';
import {firstSequence} from './firstSequence';

interface Entry extends Timed {
  id: string;
  sequence: number;
  state: string;
}

/** RFC 5545 wants all of an event's properties before its alarm, and the library writes some after it. */
const withAlarmLast = (file: string): string =>
  file.replace(/(?<=\r\n)(BEGIN:VALARM\r\n.*?\r\nEND:VALARM\r\n)(.*?\r\n)(?=END:VEVENT\r\n)/s, '$2$1');

/** Calendars are often shared, so the entry names the practice and nothing about the patient or the visit. */
export async function calendarFile(
  scope: Scope,
  entry: Entry,
  language: Language,
  publicUrl: string,
): Promise<FileAnswer> {
  const {ICalCalendar, ICalEventStatus, ICalAlarmType} = await import('ical-generator');
  const {practice, now} = scope;
  const cancelled = entry.state === 'cancelled';
  // The caller describes a cancelled entry, so its id proves nothing.
  const link = cancelled ? undefined : await linkToRecord(scope, publicUrl, entry.id);
  // No METHOD: it would make the file a scheduling message, which needs an organiser's address (RFC 5546).
  const calendar = new ICalCalendar({prodId: '//waiting-room//appointments//EN'});
  calendar.createEvent({
    id: `${entry.id}@waiting-room`,
    sequence: (await firstSequence(scope)) + entry.sequence,
    stamp: new Date(now),
    start: new Date(entry.start),
    end: new Date(endOf(entry)),
    summary: `${WORDS[language].appointment}: ${inOwnOrder(language, practice.name)}`,
    location: practice.address ?? practice.city,
    // Google's and Microsoft's calendars do not show the URL.
    description: [practice.phone, link].filter(Boolean).join('\n') || null,
    url: link ?? `${practiceLink(publicUrl, practice.code)}/appointments`,
    status: cancelled ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
    alarms: cancelled ? [] : [{type: ICalAlarmType.display, trigger: HOUR / SECOND}],
  });
  return {bytes: `${withAlarmLast(calendar.toString())}\r\n`, name: 'appointment.ics'};
}

/** A cancelled booking is erased, so the caller describes the entry to withdraw. */
export const cancellationFile = (
  scope: Scope,
  {start, sequence, ...entry}: Omit<Entry, 'start' | 'state'> & {start: string},
  language: Language,
  publicUrl: string,
): Promise<FileAnswer> =>
  calendarFile(
    scope,
    {...entry, start: Date.parse(start), sequence: sequence + 1, state: 'cancelled'},
    language,
    publicUrl,
  );
