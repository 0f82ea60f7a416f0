import {useEffect, useState, type ReactElement} from 'react';
import {ApiProblem} from '#common/client/ApiProblem';
import {endIdentity, identityStore, useGenerations, useTokens} from '#common/client/identity';
import {accountProblems, accountRoutes} from '#common/contract/accounts';
import {problemText} from '#common/data/problemText';
import {useView} from '#common/data/useView';
import {useStaffWords} from '#common/i18n';
import {LoadingScreen} from '#components/screen/LoadingScreen';
import {ChoosePractice} from './ChoosePractice';
import CreatePractice from './CreatePractice/CreatePractice';
import {PracticeCreated} from './CreatePractice/PracticeCreated';
import {InPractice} from './InPractice';
import {LoadingOrFailed} from './LoadingOrFailed';
import {ProofForm} from './Security/ProofForm';
import {RecoveryCodes} from './Security/RecoveryCodes';
import {SetUpSecondFactor} from './Security/SetUpSecondFactor';
import {EntryScreen} from './shared/EntryScreen';
import {useNewPractice} from './shared/useNewPractice';
import {AccountActions} from './shared/AccountActions';
import SignIn from './SignIn/SignIn';

/** Why the practice has shut its member out. Held until `tryAgain`, so that recovery codes stay once the refusal has ended. */
const useRefusal = identityStore<ApiProblem | null>('staff', () => null);

/** The token stays, but nothing of the practice does. */
function shutOut(refusal: ApiProblem): void {
  endIdentity('staff');
  useRefusal.setState(refusal, true);
}

const tryAgain = (): void => endIdentity('staff');

const MEMBERSHIP_ENDED = new ApiProblem(401, accountProblems.membership_ended);

function SignedIn(): ReactElement {
  const t = useStaffWords();
  const {adding, created} = useNewPractice();
  const refusal = useRefusal();
  const [codes, setCodes] = useState<string[]>();
  const view = useView('staff', accountRoutes.me, {});
  const account = view.data;
  // Without a socket, the account's view may be the first to tell of a removal or of a new second factor.
  const isRemoved = account?.lost && !account.role;
  const accountRefusal = view.problem?.code === 'second_factor_needed' ? view.problem : isRemoved && MEMBERSHIP_ENDED;
  useEffect(() => (accountRefusal && !refusal ? shutOut(accountRefusal) : undefined), [accountRefusal, refusal]);

  if (accountRefusal && !refusal) return <LoadingScreen />;
  if (created) return <PracticeCreated practice={created} />;
  if (view.problem?.code === 'second_factor_needed') {
    return (
      <EntryScreen title={t('security.proof.title')}>
        <ProofForm onProved={tryAgain} />
        <AccountActions />
      </EntryScreen>
    );
  }
  if (!account) return <LoadingOrFailed {...view} />;
  if (adding || account.practices.length === 0) return <CreatePractice account={account} />;
  if (!account.role || account.lost) return <ChoosePractice account={account} />;
  if (!refusal) return <InPractice onRefused={shutOut} />;
  if (refusal.code === 'second_factor_required') {
    return (
      <EntryScreen title={t('security.factor.setUp')} subtitle={t('security.problems.second_factor_required')}>
        {codes ? (
          <RecoveryCodes codes={codes} onDone={tryAgain} />
        ) : (
          <>
            <SetUpSecondFactor onCodes={setCodes} onDone={tryAgain} />
            <AccountActions account={account} />
          </>
        )}
      </EntryScreen>
    );
  }
  const errorText = refusal.code === 'practice_suspended' ? t('shell.suspended') : problemText(refusal);
  return <LoadingOrFailed errorText={errorText} retry={tryAgain} account={account} />;
}

/** Shows the first thing that is missing: a sign-in, a second factor, a practice. */
export function StaffGate(): ReactElement {
  const signedIn = useTokens(tokens => tokens.staff !== null);
  const generation = useGenerations(generations => generations.staff);
  return signedIn ? <SignedIn key={generation} /> : <SignIn key={generation} />;
}
