import {asApiProblem} from '#common/client/ApiProblem';
import {call} from '#common/client/call';
import {useTokens} from '#common/client/identity';
import {signOutRoutes} from '#common/contract/signOut';

async function report(session: string): Promise<void> {
  try {
    await call('staff', signOutRoutes.report, {body: {session}}, {retries: 0});
  } catch (error) {
    if (asApiProblem(error).isTransient) return;
  }
  useTokens.setState(({signedOut}) => ({signedOut: signedOut.filter(other => other !== session)}));
}

/** Ends on the server what was signed out here. What does not get through stays for the next call. */
export const reportSignOuts = (): void => useTokens.getState().signedOut.forEach(session => void report(session));
