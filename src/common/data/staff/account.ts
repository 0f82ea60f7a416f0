import {call} from '../../api/call';
import {endIdentity, useTokens} from '../../api/identity';
import {accountRoutes} from '../../contract/accounts';
import {act} from '../useAction';

export function enterWith(token: string | null): void {
  // Someone who was removed and invited again gets the very token that they had.
  if (token === useTokens.getState().staff) endIdentity('staff');
  useTokens.setState({staff: token, sessionEnded: false});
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
