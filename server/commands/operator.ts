import {readPracticeCode} from '#common/domain/practice/practiceCode';
import {iso} from '#common/domain/time';
import {readConfig} from '#server/config';
import type {Services} from '#server/core/services';
import {SetupError} from '#server/core/setupError';
import type {PracticeRow} from '#server/db/tables';
import {isSignUpOpen, record, resetFactor, setSignUpOpen} from '#server/features/identity';
import {offeredChannels} from '#server/features/notify';
import {deletePractice} from '#server/features/practice';
import {openServices} from '#server/openServices';
import {say} from './say';
import {refuseMissingData} from './withDatabase';

/** Works beside a running server, and prints what the command returns. */
async function run(command: (services: Services) => Promise<string>): Promise<void> {
  const config = readConfig(process.env);
  await refuseMissingData(config);
  const {services, close} = await openServices(config);
  try {
    say(await command(services));
  } finally {
    await close();
  }
}

function practiceWithCode({database}: Services, typed: string): Promise<PracticeRow> {
  return database.db
    .selectFrom('practices')
    .selectAll()
    .where('deletedAt', 'is', null)
    .where('code', '=', readPracticeCode(typed) ?? '')
    .executeTakeFirstOrThrow(
      () => new SetupError(`No practice has the code ${typed}. "waiting-room practices list" shows them all.`),
    );
}

export const signUp = (open: boolean): Promise<void> =>
  run(async ({database}) => {
    await setSignUpOpen(database.db, open);
    return open
      ? 'Sign-up is open: anyone can create a practice.'
      : 'Sign-up is closed: nobody can create a practice. Existing practices can still invite staff.';
  });

export const list = (): Promise<void> =>
  run(async ({database: {db}}) => {
    const practices = await db
      .selectFrom('practices')
      .selectAll()
      .where('deletedAt', 'is', null)
      .orderBy('createdAt')
      .execute();
    const admins = await db
      .selectFrom('members')
      .innerJoin('accounts', 'accounts.id', 'members.accountId')
      .select(['practiceId', 'email'])
      .where('role', '=', 'admin')
      .execute();
    const emails = new Map(practices.map(({id}): [string, string[]] => [id, []]));
    for (const {practiceId, email} of admins) emails.get(practiceId)?.push(email);
    const lines = practices.map(({id, code, suspendedAt, createdAt, name, city, country, smsAllowed}) =>
      [
        code,
        suspendedAt === null ? 'active   ' : 'suspended',
        iso(createdAt).slice(0, 10),
        `${name}, ${city} (${country})${smsAllowed ? ', with SMS' : ''}`,
        emails.get(id)?.join(' '),
      ].join('  '),
    );
    return [...lines, `Practices: ${lines.length}. Sign-up is ${(await isSignUpOpen(db)) ? 'open' : 'closed'}.`].join(
      '\n',
    );
  });

export const suspend = (code: string, suspended: boolean): Promise<void> =>
  run(async services => {
    const {id, name} = await practiceWithCode(services, code);
    await services.store.write(id, async scope => {
      await scope.updatePractice({suspendedAt: suspended ? scope.now : null});
      await record(scope, {actor: null, action: suspended ? 'suspended' : 'resumed'});
    });
    return suspended ? `${name} is suspended. Its data is kept, and expires as usual.` : `${name} is active.`;
  });

export const allowSms = (code: string, smsAllowed: boolean): Promise<void> =>
  run(async services => {
    const {id, name} = await practiceWithCode(services, code);
    const {sms} = await services.store.write(id, async scope => {
      await scope.updatePractice({smsAllowed});
      await record(scope, {actor: null, action: smsAllowed ? 'sms_allowed' : 'sms_forbidden'});
      return offeredChannels(scope);
    });
    if (!smsAllowed) return `${name} sends no SMS.`;
    return sms ? `${name} may send SMS.` : `${name} may send SMS once the server has SMS_URL.`;
  });

export const remove = (code: string, confirmed: boolean): Promise<void> =>
  run(async services => {
    const {id, name, city} = await practiceWithCode(services, code);
    if (!confirmed)
      throw new SetupError(`This would delete ${name}, ${city}, with all its bookings, for good. Add --yes to do it.`);
    await deletePractice(services, id);
    return `${name} is deleted. Backups made earlier still hold it.`;
  });

export const resetSecondFactor = (email: string): Promise<void> =>
  run(async ({database, store}) => {
    const account = await database.db
      .selectFrom('accounts')
      .innerJoin('secondFactors', 'secondFactors.id', 'accounts.id')
      .select('accounts.id')
      .where('email', '=', email.trim().toLowerCase())
      .executeTakeFirstOrThrow(() => new SetupError(`No account with a second factor has the address ${email}.`));
    await store.transaction(transaction => resetFactor(transaction, account.id));
    return `${email} has no second factor now, and is signed out everywhere.`;
  });
