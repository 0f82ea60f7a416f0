import ICAL from 'ical.js';
import {Platform} from 'react-native';
import {textOf} from '../text';
import type {CalendarAccess} from '../types';
import CalendarEditor from './NativeCalendarEditor';

/** Before iOS 17, the editor opens only for an app that may read all calendars. */
export const calendarAccess = (): CalendarAccess =>
  Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 17 ? 'none' : 'add';

/** Opens the system's own editor, filled in from a calendar file: no phone offers its calendar for a shared file. */
export async function sendToCalendar(file: ArrayBuffer): Promise<void> {
  const calendar = ICAL.Component.fromString(textOf(new Uint8Array(file)));
  const {summary, location, description, startDate, endDate} = new ICAL.Event(
    calendar.getFirstSubcomponent('vevent') ?? undefined,
  );
  const [start, end] = [startDate.toJSDate().getTime(), endDate.toJSDate().getTime()];
  await CalendarEditor.open(summary, location ?? '', description ?? '', start, end);
}
