import type {Role} from '#common/contract/accounts';
import type {Services} from './services';

export interface Anyone {
  kind: 'anyone';
}

export interface Patient {
  kind: 'patient';
  /** A keyed hash of the device id, which itself is never kept. */
  deviceRef: string;
}

interface SignedIn {
  accountId: string;
  sessionId: string;
  email: string;
}

/** Signed in, but working in no practice. */
export interface Account extends SignedIn {
  kind: 'account';
  /** The token's practice, of which the account is no longer a member. */
  lostPracticeId?: string;
}

export interface Staff extends SignedIn {
  kind: 'staff';
  practiceId: string;
  role: Role;
}

export interface Display {
  kind: 'display';
  practiceId: string;
  displayId: string;
}

export type Caller = Anyone | Patient | Account | Staff | Display;

export interface CallerFor {
  anyone: Anyone;
  patient: Patient;
  account: Account | Staff;
  staff: Staff;
  admin: Staff;
  display: Display;
}

export const deviceRefOf = ({keys}: Services, deviceId: string): string => keys.hash('device', deviceId.toLowerCase());

export function callerKey(caller: Caller): string {
  if (caller.kind === 'anyone') return '';
  if (caller.kind === 'patient') return caller.deviceRef;
  return caller.kind === 'display' ? caller.displayId : caller.sessionId;
}
