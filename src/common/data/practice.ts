import {createContext, use} from 'react';
import type {Role} from '#common/contract/accounts';
import type {Practice, PracticeSettings} from '#common/contract/practices';

export const PracticeContext = createContext<Practice | null>(null);
export const StaffContext = createContext<{practice: PracticeSettings; role: Role} | null>(null);
export const TimeZoneContext = createContext('Europe/Berlin');

function provided<T>(value: T | null): T {
  if (!value) throw new Error('This screen needs a practice around it');
  return value;
}

/** The practice of a patient's screen, live. */
export const usePractice = (): Practice => provided(use(PracticeContext));

/** The practice of a staff screen, live, and the member's role in it. */
export const useStaff = (): {practice: PracticeSettings; role: Role} => provided(use(StaffContext));
