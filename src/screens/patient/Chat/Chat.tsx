import {useIsFocused} from '@react-navigation/native';
import {useCallback, type ReactElement} from 'react';
import {ScrollView} from 'react-native';
import {call} from '#common/client/call';
import {chatRoutes} from '#common/contract/chat';
import {useOwnChat} from '#common/data/patient/chat';
import {useIsFamily} from '#common/data/patient/people';
import {usePractice} from '#common/data/practice';
import {useMarkRead} from '#common/data/useMarkRead';
import {useWords} from '#common/i18n';
import {makeStyles} from '#common/theme';
import {Composer} from '#components/chat/Composer';
import {Conversation} from '#components/chat/Conversation';
import {TextField} from '#components/fields/TextField';
import {EmergencyLine} from '#components/patient/EmergencyNotice';
import {Empty} from '#components/screen/Empty';
import {Loaded} from '#components/screen/Loaded';
import {Note} from '#components/ui/Note';
import {Notice} from '#components/ui/Notice';
import ForWhom, {type TypedPerson} from '../shared/ForWhom';
import {PatientScreen} from '../shared/PatientScreen';
import {LostMessages} from '../shared/requests/LostMessages';
import {ChatMenu} from './ChatMenu';
import {OutOfHours} from './OutOfHours';
import {UnsentBubble} from './UnsentBubble';
import {useMessageDraft} from './useMessageDraft';

export default function Chat(): ReactElement {
  const t = useWords();
  const styles = useStyles();
  const practice = usePractice();
  const {code, chatEnabled} = practice;
  const {view, unsent, unread} = useOwnChat(code);
  const {fields, asksName, changeName, sends, send} = useMessageDraft();
  const name = fields.text('patientName');
  const isFamily = useIsFamily();
  useMarkRead(
    useIsFocused() ? unread.at(-1)?.id : undefined,
    useCallback(messageId => call('patient', chatRoutes.readOwn, {params: {code}, body: {messageId}}), [code]),
    view.data !== undefined && !view.fromDisk,
  );

  function writeFor(person: TypedPerson): void {
    name.onChangeText(person.name);
    if (!person.name) changeName();
  }

  const messages = view.data?.items ?? [];
  const isNew = messages.length + unsent.length === 0;
  const empty = chatEnabled && <Empty icon="message-circle" title={t('chat.empty')} hint={t('chat.emptyHint')} />;
  const notes = <Note center>{`${t('home.emergency.title')}. ${t('delivery.kept')}`}</Note>;
  const above = isNew ? <Loaded view={view}>{() => empty}</Loaded> : notes;
  const below = (
    <>
      <LostMessages />
      {unsent.map(message => (
        <UnsentBubble key={message.id} message={message} />
      ))}
      {!chatEnabled && <Notice text={t('chat.problems.chat_off')} />}
      {/* Before the first message they stand by the field, where a small screen cannot scroll them away. */}
      {chatEnabled && isNew && notes}
      {chatEnabled && <OutOfHours typed={fields.values} />}
      {chatEnabled && isFamily && <ForWhom brief name={name.value} onChoose={writeFor} />}
      {chatEnabled && asksName && <TextField {...name} label={t('chat.name')} keypad="name" autoComplete="name" />}
    </>
  );

  return (
    <PatientScreen
      mode="full"
      title={t('chat.title')}
      actions={<ChatMenu name={chatEnabled && !asksName ? name.value : undefined} onChangeName={changeName} />}
    >
      <ScrollView style={styles.emergency} contentContainerStyle={styles.inEmergency}>
        <EmergencyLine practice={practice} />
      </ScrollView>
      <Conversation side="patient" otherName={practice.name} {...{messages, sends, above, below}} />
      {chatEnabled && <Composer {...fields.text('body')} label={t('chat.message')} onSend={send} />}
    </PatientScreen>
  );
}

const useStyles = makeStyles(({colors, space, size}) => ({
  // With large text or an open keyboard it scrolls, rather than push the chat off the screen.
  emergency: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: '30%',
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  inEmergency: {width: '100%', maxWidth: size.page + 2 * space.l, alignSelf: 'center', paddingHorizontal: space.s},
}));
