import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect, useState, type ReactElement, type ReactNode} from 'react';
import {useGenerations} from '#common/client/identity';
import {practiceRoutes} from '#common/contract/practices';
import {useSavePractice} from '#common/data/patient/savedPractices';
import {usePractice} from '#common/data/practice';
import {useView} from '#common/data/useView';
import {showCountry, useWords} from '#common/i18n';
import type {RootNavigation} from '#common/routes';
import {Overlays} from '#components/overlays/Overlays';
import {Loaded} from '#components/screen/Loaded';
import {Screen} from '#components/screen/Screen';
import {lateScreen} from '#screens/lateScreen';
import {InPractice} from './shared/InPractice';

const Missing = lateScreen(() => import('./NoPractice/Missing'));
const Suspended = lateScreen(() => import('./NoPractice/Suspended'));

interface Props {
  code: string;
  children: ReactNode;
}

/** What only the screen in front does. */
function InFront(): ReactElement {
  const {country} = usePractice();
  useEffect(() => showCountry(country), [country]);
  useSavePractice();
  return <Overlays nested />;
}

/** Loads the practice of a patient's screen, and gives the screen its colours, country and time. */
function WithPractice({code, children}: Props): ReactElement | null {
  const t = useWords();
  const navigation = useNavigation<RootNavigation>();
  const inFront = useIsFocused();
  const view = useView('patient', practiceRoutes.lookUp, {params: {code}});
  const practice = view.data;

  if (!practice) {
    const findPractice = (): void => navigation.reset({routes: [{name: 'FindPractice'}]});
    if (!inFront) return null;
    if (view.problem?.status === 404) return <Missing code={code} onLeave={findPractice} />;
    if (view.problem?.code === 'practice_suspended') {
      return (
        <Suspended code={code} onLeave={findPractice} onRetry={view.retry}>
          {children}
        </Suspended>
      );
    }
    return (
      <Screen title={t('common.appName')} onBack={findPractice}>
        <Loaded view={view}>{() => null}</Loaded>
      </Screen>
    );
  }
  return (
    <InPractice practice={practice}>
      {children}
      {inFront && <InFront />}
    </InPractice>
  );
}

/** Closes a patient's screens in every tab when their data is erased. Otherwise they would show it, and save the practice again. */
export function PracticeFrame(props: Props): ReactElement | null {
  const navigation = useNavigation<RootNavigation>();
  const inFront = useIsFocused();
  const generation = useGenerations(generations => generations.patient);
  const ended = useState(generation)[0] !== generation;
  useEffect(() => {
    if (ended && inFront) navigation.reset({routes: [{name: 'FindPractice'}]});
  }, [ended, inFront, navigation]);
  return ended ? null : <WithPractice {...props} />;
}
