/** Why a database cannot be relied on. A fault of the network or a busy moment is none of these. */
export const FAULTS = {
  damaged: {codes: /^(SQLITE_(CORRUPT|NOTADB)|XX00[12])/, cause: 'The database is damaged.'},
  full: {codes: /^(SQLITE_FULL|ENOSPC|53100)/, cause: "The database's disk is full."},
  unwritable: {
    codes: /^(SQLITE_(READONLY|IOERR|CANTOPEN)|EACCES|EROFS|25006|42501)/,
    cause: 'The database cannot be written.',
  },
};
export type Fault = keyof typeof FAULTS;

export const faultOf = (error: unknown): Fault | undefined =>
  (Object.keys(FAULTS) as Fault[]).find(fault => FAULTS[fault].codes.test(String(Object(error).code)));

export const faultError = (code: string): Error => Object.assign(new Error(code), {code});
