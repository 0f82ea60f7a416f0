import {accountProblems} from '#common/contract/accounts';
import {HOUR} from '#common/domain/time';
import type {Job} from '#server/core/feature';
import {Refusal} from '#server/core/refusal';
import type {Services} from '#server/core/services';
import type {Transaction} from '#server/db/store';
import type {Db} from '#server/db/tables';
import {inEachPractice, lockAccount} from '../accounts/accounts';
import {forgetLosses} from '../accounts/lostPractices';
import {record} from '../audit/log';
import {hasAdminWithout, listMembers} from '../members/members';

export async function deleteAccount({keys}: Services, transaction: Transaction, accountId: string): Promise<void> {
  const {email} = await lockAccount(transaction.db, accountId);
  await inEachPractice(transaction, accountId, async (scope, member) => {
    if (!hasAdminWithout(await listMembers(scope), member.id)) {
      throw new Refusal(accountProblems.last_admin_of, {details: {practice: scope.practice.name}});
    }
    await scope.delete('members').where('id', '=', member.id).execute();
    if (member.joined) await record(scope, {actor: email, action: 'account_deleted'});
  });
  await forgetLosses(keys, transaction.db, email);
  await transaction.db.deleteFrom('accounts').where('id', '=', accountId).execute();
  transaction.enqueue({type: 'removed'});
}

function unusedAccounts(db: Db, only?: string): Promise<{id: string}[]> {
  const unused = db
    .selectFrom('accounts')
    .select('id')
    .where(({not, exists, selectFrom}) =>
      not(exists(selectFrom('members').select('id').whereRef('accountId', '=', 'accounts.id'))),
    )
    .where(({not, exists, selectFrom}) =>
      not(exists(selectFrom('sessions').select('id').whereRef('accountId', '=', 'accounts.id'))),
    );
  return (only ? unused.where('id', '=', only) : unused).execute();
}

/** An address with neither a practice nor a session, such as a mistyped invitation, has no reason to be kept. */
export const forgetUnusedAccounts: Job = {
  name: 'unused-accounts',
  every: HOUR,
  async run({database}) {
    for (const {id} of await unusedAccounts(database.db)) {
      await database.write(async db => {
        // Waits for an invitation or sign-in that is under way, and then looks again.
        await db.updateTable('accounts').set({lastPracticeId: null}).where('id', '=', id).execute();
        if ((await unusedAccounts(db, id)).length > 0) await db.deleteFrom('accounts').where('id', '=', id).execute();
      });
    }
  },
};
