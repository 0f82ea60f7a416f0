import {call} from '../../common/api/call';
import {useTokens} from '../../common/api/identity';
import {accountRoutes} from '../../common/contract/accounts';

/** Forgets the token at once, offline too: a shared computer must never stay signed in for want of a network. */
export function signOut(): void {
  call('staff', accountRoutes.signOut, {}).catch(() => {});
  useTokens.setState({staff: null});
}
