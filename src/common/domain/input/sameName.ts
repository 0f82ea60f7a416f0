import {cleanText} from './typed';

// Upper case, because it makes "ß" and "ss" one.
export const bareName = (name: string): string => cleanText(name).replace(/\s/g, '').toUpperCase();

/** Whether a patient would take both for one door: "Room 1" and "room1". */
export const isSameName = (one: string, other: string): boolean => bareName(one) === bareName(other);
