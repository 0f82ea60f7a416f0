import type {ReactElement} from 'react';
import {ticketRoutes} from '../../../common/contract/tickets';
import {usePractice} from '../../../common/data/practice';
import {useView} from '../../../common/data/useView';
import {useWords} from '../../../common/i18n';
import type {PatientScreenProps} from '../../../common/routes';
import {Loaded} from '../../../components/Loaded';
import {inFrontOnly} from '../shared/inFrontOnly';
import {PatientLanguage} from '../shared/PatientLanguage';
import {PatientScreen} from '../shared/PatientScreen';
import {Called} from './Called';
import {Ended} from './Ended';
import {Waiting} from './Waiting';

function MyWait({navigation, route}: PatientScreenProps<'MyWait'>): ReactElement {
  const t = useWords();
  const {code, chatEnabled} = usePractice();
  const view = useView('patient', ticketRoutes.get, {params: {id: route.params.ticketId}});
  const ticket = view.data;

  if (ticket?.state === 'called') return <Called ticket={ticket} />;

  const goHome = (): void => navigation.popTo('PracticeHome', {code});
  const ended = {onHome: goHome, onJoin: () => navigation.replace('JoinQueue', {code})};
  const openChat = chatEnabled ? () => navigation.navigate('Chat', {code}) : undefined;
  return (
    <PatientScreen title={t('wait.title')} actions={<PatientLanguage />}>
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
    </PatientScreen>
  );
}

export default inFrontOnly(MyWait);
