/** The `shown` of a write: the record's values for just the fields that it changes. */
export const shownOf = <Stored extends object>(record: Stored, changes: object): Partial<Stored> =>
  Object.fromEntries(Object.entries(record).filter(([name]) => name in changes)) as Partial<Stored>;
