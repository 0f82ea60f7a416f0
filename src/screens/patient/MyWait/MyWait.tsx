import type {ReactElement} from 'react';
import {ticketRoutes} from '../../../common/contract/tickets';
import {usePractice} from '../../../common/data/practice';
import {useSavePractice} from '../../../common/data/patient/savedPractices';
import {useOffline} from '../../../common/data/useOffline';
import {useView} from '../../../common/data/useView';
import {useWords} from '../../../common/i18n';
import type {PatientScreenProps} from '../../../common/routes';
import {Loaded} from '../../../components/Loaded';
import {OfflineBanner} from '../../../components/OfflineBanner';
import {Screen} from '../../../components/Screen';
import {inFrontOnly} from '../shared/inFrontOnly';
import {PatientLanguage} from '../shared/PatientLanguage';
import {Called} from './Called';
import {Ended} from './Ended';
import {Waiting} from './Waiting';

function MyWait({navigation, route}: PatientScreenProps<'MyWait'>): ReactElement {
  const t = useWords();
  const offline = useOffline();
  const {code, name, chatEnabled} = usePractice();
  const view = useView('patient', ticketRoutes.get, {params: {id: route.params.ticketId}});
  const ticket = view.data;
  useSavePractice();

  const banner = offline && <OfflineBanner time={offline.since} />;
  if (ticket?.state === 'called') return <Called ticket={ticket} banner={banner} onBack={navigation.goBack} />;

  const goHome = (): void => navigation.popTo('PracticeHome', {code});
  const ended = {onHome: goHome, onJoin: () => navigation.replace('JoinQueue', {code})};
  const openChat = chatEnabled ? () => navigation.navigate('Chat', {code}) : undefined;
  return (
    <Screen
      title={t('wait.title')}
      subtitle={name}
      onBack={navigation.goBack}
      actions={<PatientLanguage />}
      banner={banner}
    >
      {view.problem?.status === 404 ? (
        <Ended ticket={null} {...ended} />
      ) : (
        <Loaded view={view}>
          {loaded =>
            loaded.state === 'waiting' ? (
              <Waiting ticket={loaded} onChat={openChat} />
            ) : (
              <Ended ticket={loaded} {...ended} />
            )
          }
        </Loaded>
      )}
    </Screen>
  );
}

export default inFrontOnly(MyWait);
