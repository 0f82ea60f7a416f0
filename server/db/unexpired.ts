import {sql, type RawBuilder, type SqlBool} from 'kysely';
import type {Instant} from '#common/domain/time';

/**
 * Nearly every row is unexpired, but a planner takes it for a third, and would walk the expiry index of all practices
 * to find one practice's rows. Adding zero keeps it off that index.
 */
export const unexpired = (now: Instant, table?: string): RawBuilder<SqlBool> =>
  sql`${sql.ref(table ? `${table}.expiresAt` : 'expiresAt')} + 0 > ${now}`;

export const expiredBy = (now: Instant): RawBuilder<SqlBool> => sql`"expiresAt" + 0 <= ${now}`;
