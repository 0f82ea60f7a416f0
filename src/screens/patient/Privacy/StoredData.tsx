import type {ReactElement} from 'react';
import {bookingRoutes} from '../../../common/contract/bookings';
import {chatRoutes} from '../../../common/contract/chat';
import {submissionRoutes} from '../../../common/contract/forms';
import {prescriptionRoutes} from '../../../common/contract/prescriptions';
import {ticketRoutes} from '../../../common/contract/tickets';
import {useTimes} from '../../../common/data/useTimes';
import {useView, type View} from '../../../common/data/useView';
import {useWords} from '../../../common/i18n';
import {messageText} from '../../../components/chat/messageText';
import type {IconName} from '../../../components/Icon';
import {List} from '../../../components/List';
import {ListRow} from '../../../components/ListRow';
import {Loaded} from '../../../components/Loaded';
import {Text} from '../../../components/Text';

interface Stored {
  key: string;
  icon: IconName;
  title: string;
  lines: (string | null)[];
}

/** Has no data until every part has, so that a part that failed never reads as "nothing is stored". */
function useStored(code: string): View<Stored[]> {
  const t = useWords();
  const {dayAndTime} = useTimes();
  const input = {params: {code}};
  const current = useView('patient', ticketRoutes.current, input);
  const bookings = useView('patient', bookingRoutes.mine, input);
  const requests = useView('patient', prescriptionRoutes.own, input);
  const forms = useView('patient', submissionRoutes.own, input);
  const messages = useView('patient', chatRoutes.own, input);
  const parts = [current, bookings, requests, forms, messages];
  const rest = {
    errorText: parts.find(part => part.errorText)?.errorText,
    retry: () => parts.forEach(part => part.retry()),
  };
  if (!current.data || !bookings.data || !requests.data || !forms.data || !messages.data)
    return {...rest, data: undefined};

  const {ticket} = current.data;
  const row = (key: string, icon: IconName, title: string, ...lines: Stored['lines']): Stored => ({
    key,
    icon,
    title,
    lines,
  });
  const data = [
    ...(ticket ? [row(ticket.id, 'users', t('privacy.stored.ticket'), `${ticket.number} · ${ticket.queueName}`)] : []),
    ...bookings.data.items.map(({id, start, name, reason}) =>
      row(id, 'calendar', t('privacy.stored.booking'), dayAndTime(start), name, reason),
    ),
    ...requests.data.items.map(({id, createdAt, medication, note}) =>
      row(id, 'file-text', t('privacy.stored.prescription'), dayAndTime(createdAt), medication, note),
    ),
    ...forms.data.items.map(({id, submittedAt, title}) =>
      row(id, 'clipboard', t('privacy.stored.form'), dayAndTime(submittedAt), title),
    ),
    ...(messages.data.items.length > 0
      ? [row('chat', 'message-circle', t('chat.messages'), ...messages.data.items.map(one => messageText(t, one)))]
      : []),
  ];
  return {...rest, data};
}

export function StoredData({code}: {code: string}): ReactElement {
  const t = useWords();
  return (
    <Loaded view={useStored(code)}>
      {rows =>
        rows.length === 0 ? (
          <Text>{t('privacy.stored.none')}</Text>
        ) : (
          <List label={t('privacy.stored.title')}>
            {rows.map(({key, icon, title, lines}) => (
              <ListRow key={key} icon={icon} title={title} detail={lines.filter(Boolean).join('\n')} />
            ))}
          </List>
        )
      }
    </Loaded>
  );
}
