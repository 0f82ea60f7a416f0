import {endIdentity, useTokens} from '#common/client/identity';
import {accountRoutes} from '#common/contract/accounts';
import {reportSignOuts} from '../reportSignOuts';
import {act} from '../useAction';

export function enterWith(token: string | null): void {
  // Someone who was removed and invited again gets the very token that they had.
  if (token === useTokens.getState().staff) endIdentity('staff');
  useTokens.setState({staff: token, sessionEnded: false});
}

function sessionIdOf(token: string): string {
  const claims = (token.split('.')[1] ?? '').replaceAll('-', '+').replaceAll('_', '/');
  return (JSON.parse(atob(claims)) as {sid: string}).sid;
}

/**
 * Forgets the token at once, offline too: a shared computer must never stay signed in for want of a network.
 * Only the session's id is kept, to end it on the server.
 */
export function signOut(): void {
  const {staff, signedOut} = useTokens.getState();
  if (staff === null) return;
  useTokens.setState({staff: null, sessionEnded: false, signedOut: [...signedOut, sessionIdOf(staff)]});
  reportSignOuts();
}

export async function switchPractice(practiceId: string): Promise<void> {
  const outcome = await act('staff', accountRoutes.switchPractice, {body: {practiceId}});
  if (outcome.ok) enterWith(outcome.answer.token);
}
