import {useIsFocused} from '@react-navigation/native';
import {useEffect, useMemo, type ReactElement} from 'react';
import type {ApiProblem} from '#common/client/ApiProblem';
import {memberRoutes} from '#common/contract/members';
import {practiceRoutes} from '#common/contract/practices';
import {StaffContext, TimeZoneContext} from '#common/data/practice';
import {useGdtDesk} from '#common/data/staff/gdt/desk';
import {useView} from '#common/data/useView';
import {showCountry} from '#common/i18n';
import {ThemeProvider} from '#common/theme';
import {Overlays} from '#components/overlays/Overlays';
import {latePart} from '#screens/lateScreen';
import {LoadingOrFailed} from './LoadingOrFailed';
import {StaffTabs} from './StaffTabs';

const GdtCorner = latePart(() => import('./shared/gdt/GdtCorner'));

const PracticeSoftwareLink = (): ReactElement | null => (useGdtDesk().isOn ? <GdtCorner /> : null);

/** Gives the tabs their practice, role, time and colours, all live. */
export function InPractice({onRefused}: {onRefused: (problem: ApiProblem) => void}): ReactElement {
  const focused = useIsFocused();
  const settings = useView('staff', practiceRoutes.settings, {});
  const membership = useView('staff', memberRoutes.mine, {});
  const practice = settings.data;
  const role = membership.data?.role;
  const staff = useMemo(() => practice && role && {practice, role}, [practice, role]);

  const country = practice?.country;
  useEffect(() => (focused && country ? showCountry(country) : undefined), [focused, country]);
  const {problem} = settings;
  useEffect(() => (problem && !problem.isTransient ? onRefused(problem) : undefined), [problem, onRefused]);

  if (!staff) return <LoadingOrFailed {...(practice ? membership : settings)} />;
  return (
    <StaffContext value={staff}>
      <TimeZoneContext value={staff.practice.timeZone}>
        <ThemeProvider density="staff" brandColor={staff.practice.primaryColor}>
          <StaffTabs />
          <PracticeSoftwareLink />
          {focused && <Overlays nested />}
        </ThemeProvider>
      </TimeZoneContext>
    </StaffContext>
  );
}
