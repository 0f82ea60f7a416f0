import {call} from '../../api/call';
import {useSessionEnded, useTokens} from '../../api/identity';
import {accountRoutes} from '../../contract/accounts';
import {act} from '../useAction';
import {queryClient} from '../views/cache';

export function enterWith(token: string | null): void {
  useSessionEnded.setState(false);
  useTokens.setState({staff: token});
}

/** Forgets the token at once, offline too: a shared computer must never stay signed in for want of a network. */
export function signOut(): void {
  call('staff', accountRoutes.signOut, {}).catch(() => {});
  enterWith(null);
}

export async function switchPractice(practiceId: string): Promise<void> {
  const outcome = await act('staff', accountRoutes.switchPractice, {body: {practiceId}});
  if (outcome.ok) enterWith(outcome.answer.token);
}

/** Drops what no staff screen shows any more, old refusals included. */
export const forgetStaffViews = (): void => queryClient.removeQueries({queryKey: ['staff'], type: 'inactive'});
