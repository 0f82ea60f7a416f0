import type {ReactElement} from 'react';
import {ticketRoutes, type Ticket} from '#common/contract/tickets';
import {usePractice} from '#common/data/practice';
import {useView} from '#common/data/useView';
import {useWords} from '#common/i18n';
import type {PatientScreenProps} from '#common/routes';
import {Loaded} from '#components/screen/Loaded';
import {List} from '#components/ui/List';
import {ListRow} from '#components/ui/ListRow';
import {ChatNotice} from '../shared/ChatNotice';
import FamilyTickets, {usePersonOf} from '../shared/FamilyTickets';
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
  const person = usePersonOf()(route.params.ticketId);

  const openChat = chatEnabled ? () => navigation.navigate('Chat', {code}) : undefined;
  const chatRow = openChat && (
    <List>
      <ListRow icon="message-circle" title={t('home.chat')} detail={t('home.chatHint')} onPress={openChat} />
    </List>
  );

  if (ticket?.state === 'called') return <Called {...{ticket, person}} chat={<ChatNotice otherwise={chatRow} />} />;

  const goHome = (): void => navigation.popTo('PracticeHome', {code});
  const ended = (last: Ticket | null): ReactElement => (
    <>
      <Ended ticket={last} onHome={goHome} onJoin={() => navigation.replace('JoinQueue', {code})} />
      <FamilyTickets except={route.params.ticketId} replaces />
      <ChatNotice otherwise={chatRow} />
    </>
  );
  return (
    <PatientScreen
      title={t('wait.title')}
      {...(person && {subtitle: t('cards.forPerson', {name: person})})}
      actions={<PatientLanguage />}
    >
      {view.problem?.status === 404 ? (
        ended(null)
      ) : (
        <Loaded view={view}>
          {loaded => (loaded.state === 'waiting' ? <Waiting ticket={loaded} onChat={openChat} /> : ended(loaded))}
        </Loaded>
      )}
    </PatientScreen>
  );
}

export default inFrontOnly(MyWait);
