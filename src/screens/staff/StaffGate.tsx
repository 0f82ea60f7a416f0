import {useIsFocused} from '@react-navigation/native';
import {useEffect, useMemo, type ReactElement} from 'react';
import {useTokens} from '../../common/api/identity';
import {accountRoutes, type Role} from '../../common/contract/accounts';
import {practiceRoutes} from '../../common/contract/practices';
import {StaffContext, TimeZoneContext} from '../../common/data/practice';
import {useView, type View} from '../../common/data/useView';
import {showCountry, useStaffWords} from '../../common/i18n';
import {ThemeProvider} from '../../common/theme';
import {Button} from '../../components/Button';
import {Loaded} from '../../components/Loaded';
import {Overlays} from '../../components/Overlays';
import {CreatePractice} from './CreatePractice/CreatePractice';
import {PracticeCreated} from './CreatePractice/PracticeCreated';
import {DoorScreen} from './DoorScreen';
import {SignIn} from './SignIn/SignIn';
import {signOut} from './signOut';
import {StaffTabs} from './StaffTabs';
import {useNewPractice} from './useNewPractice';

function NotYet({view}: {view: View<unknown>}): ReactElement {
  const t = useStaffWords();
  return (
    <DoorScreen>
      <Loaded view={view}>{() => null}</Loaded>
      {view.problem && <Button variant="quiet" label={t('shell.signOut')} onPress={signOut} />}
    </DoorScreen>
  );
}

function InPractice({role}: {role: Role}): ReactElement {
  const focused = useIsFocused();
  const view = useView('staff', practiceRoutes.settings, {});
  const practice = view.data;
  const staff = useMemo(() => practice && {practice, role}, [practice, role]);
  const country = practice?.country;
  useEffect(() => (focused && country ? showCountry(country) : undefined), [focused, country]);

  if (!staff) return <NotYet view={view} />;
  return (
    <StaffContext value={staff}>
      <TimeZoneContext value={staff.practice.timeZone}>
        <ThemeProvider density="staff" brandColor={staff.practice.primaryColor}>
          <StaffTabs />
          {focused && <Overlays nested />}
        </ThemeProvider>
      </TimeZoneContext>
    </StaffContext>
  );
}

function SignedIn(): ReactElement {
  const {adding, created} = useNewPractice();
  const view = useView('staff', accountRoutes.me, {});
  const account = view.data;
  if (created) return <PracticeCreated practice={created} />;
  if (!account) return <NotYet view={view} />;
  if (adding || !account.role) return <CreatePractice account={account} />;
  return <InPractice key={account.practiceId} role={account.role} />;
}

/** Shows the first thing that is missing: a sign-in, a practice, or nothing. */
export function StaffGate(): ReactElement {
  const signedIn = useTokens(tokens => tokens.staff !== null);
  useEffect(() => useNewPractice.setState(useNewPractice.getInitialState()), [signedIn]);
  return signedIn ? <SignedIn /> : <SignIn />;
}
