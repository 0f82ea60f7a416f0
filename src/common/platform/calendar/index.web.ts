import {saveFile} from '../files';
import type {CalendarAccess} from '../types';

export const calendarAccess = (): CalendarAccess => 'change';

export const sendToCalendar = (bytes: ArrayBuffer): Promise<void> =>
  saveFile({name: 'appointment.ics', type: 'text/calendar', bytes});
