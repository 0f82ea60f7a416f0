import type {ReactElement} from 'react';
import type {ApiProblem} from '../../common/api/ApiProblem';
import {endIdentity, identityStore, useGenerations, useTokens} from '../../common/api/identity';
import {accountRoutes} from '../../common/contract/accounts';
import {problemText} from '../../common/data/problemText';
import {useView} from '../../common/data/useView';
import {useStaffWords} from '../../common/i18n';
import CreatePractice from './CreatePractice/CreatePractice';
import {PracticeCreated} from './CreatePractice/PracticeCreated';
import {InPractice} from './InPractice';
import {NotYet} from './NotYet';
import {ProofForm} from './Security/ProofForm';
import {SetUpSecondFactor} from './Security/SetUpSecondFactor';
import {DoorScreen} from './shared/DoorScreen';
import {useNewPractice} from './shared/useNewPractice';
import {WaysOut} from './shared/WaysOut';
import SignIn from './SignIn/SignIn';

/** Why the practice has shut its member out. Held until `tryAgain`, so that recovery codes stay once the refusal has ended. */
const useRefusal = identityStore<ApiProblem | null>('staff', () => null);

/** The token stays, but nothing of the practice does. */
function shutOut(refusal: ApiProblem): void {
  endIdentity('staff');
  useRefusal.setState(refusal, true);
}

const tryAgain = (): void => endIdentity('staff');

function SignedIn(): ReactElement {
  const t = useStaffWords();
  const {adding, created} = useNewPractice();
  const refusal = useRefusal();
  const view = useView('staff', accountRoutes.me, {});
  const account = view.data;

  if (created) return <PracticeCreated practice={created} />;
  if (view.problem?.code === 'second_factor_needed') {
    return (
      <DoorScreen title={t('security.proof.title')}>
        <ProofForm onProved={tryAgain} />
        <WaysOut />
      </DoorScreen>
    );
  }
  if (!account) return <NotYet {...view} />;
  if (adding || !account.role) return <CreatePractice account={account} />;
  if (!refusal) return <InPractice onRefused={shutOut} />;
  if (refusal.code === 'second_factor_required') {
    return (
      <DoorScreen title={t('security.factor.setUp')} subtitle={t('security.problems.second_factor_required')}>
        <SetUpSecondFactor onDone={tryAgain} />
        <WaysOut account={account} />
      </DoorScreen>
    );
  }
  const errorText = refusal.code === 'practice_suspended' ? t('shell.suspended') : problemText(refusal);
  return <NotYet errorText={errorText} retry={tryAgain} account={account} />;
}

/** Shows the first thing that is missing: a sign-in, a second factor, a practice. */
export function StaffGate(): ReactElement {
  const signedIn = useTokens(tokens => tokens.staff !== null);
  const generation = useGenerations(generations => generations.staff);
  return signedIn ? <SignedIn key={generation} /> : <SignIn key={generation} />;
}
