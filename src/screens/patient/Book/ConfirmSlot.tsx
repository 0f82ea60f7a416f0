import type {ReactElement} from 'react';
import type * as z from 'zod/mini';
import {bookingRoutes, isSlotLost, type BookedKind, type Booking} from '#common/contract/bookings';
import type {FreeSlot} from '#common/contract/slots';
import {useFreeDays, useQueueName} from '#common/data/patient/bookings';
import {rememberAddresses, type Addresses} from '#common/data/patient/contact';
import {rememberPerson} from '#common/data/patient/people';
import {usePractice} from '#common/data/practice';
import {useAction} from '#common/data/useAction';
import type {Fields} from '#common/data/useFields';
import {useTimes} from '#common/data/useTimes';
import {useWords} from '#common/i18n';
import {KindAdvice} from '#components/booking/KindAdvice';
import {NearestSlots} from '#components/booking/NearestSlots';
import {SlotSummary} from '#components/booking/SlotSummary';
import {TextField} from '#components/fields/TextField';
import {Loaded} from '#components/screen/Loaded';
import {Button} from '#components/ui/Button';
import {Card} from '#components/ui/Card';
import {Note} from '#components/ui/Note';
import {Notice} from '#components/ui/Notice';
import {Stack} from '#components/ui/Stack';
import {Text} from '#components/ui/Text';
import {OnlineButton} from '#screens/OnlineButton';
import {BirthDateField} from '../shared/BirthDateField';
import {ContactFields} from '../shared/contact/ContactFields';
import ForWhom from '../shared/ForWhom';
import {PatientScreen} from '../shared/PatientScreen';
import {PhoneInstead} from '../shared/PhoneInstead';
import {PrivacyLink} from '../shared/PrivacyLink';

export type Details = Fields<
  {name: string; reason: string; birthDate: string} & Addresses,
  z.output<typeof bookingRoutes.book.body>
>;

interface Props {
  slot: FreeSlot;
  kind?: BookedKind & {minutes?: number};
  moving?: Booking;
  fields: Details;
  /** Without a slot: back to the list. */
  onChoose: (slot?: FreeSlot) => void;
  onBooked: (booking: Booking) => void;
}

function Instead({slot, kind, moving, onChoose}: Props): ReactElement {
  const t = useWords();
  const times = useTimes();
  const view = useFreeDays({queueId: slot.queueId, from: times.dayOf(slot.start), days: 2}, kind, moving);
  return (
    <Card>
      <Text>{t(moving ? 'booking.lostMove' : 'booking.lostKept')}</Text>
      <Loaded view={view}>
        {({days}) =>
          days.length > 0 && (
            <>
              <Text variant="label" level={2}>
                {t('booking.nearest')}
              </Text>
              <NearestSlots lost={slot} free={days.flatMap(({slots}) => slots)} onChoose={onChoose} />
            </>
          )
        }
      </Loaded>
      <Button variant="quiet" label={t('booking.seeAll')} onPress={() => onChoose()} />
    </Card>
  );
}

function Questions({fields, onSubmit}: Props & {onSubmit: () => void}): ReactElement {
  const t = useWords();
  const {bookingNeedsContact} = usePractice();
  return (
    <>
      <ForWhom name={fields.values.name} onChoose={fields.set} />
      <TextField
        label={t('booking.name')}
        keypad="name"
        autoComplete="name"
        onSubmitEditing={onSubmit}
        {...fields.text('name')}
      />
      <TextField label={t('booking.reason')} optional onSubmitEditing={onSubmit} {...fields.text('reason')} />
      <BirthDateField optional={!bookingNeedsContact} onSubmitEditing={onSubmit} {...fields.text('birthDate')} />
      <ContactFields fields={fields} needsPhone={bookingNeedsContact} onSubmit={onSubmit} />
      <Stack gap="none">
        <Note>{t('booking.keptShort')}</Note>
        <PrivacyLink />
      </Stack>
    </>
  );
}

export function ConfirmSlot(props: Props): ReactElement {
  const {slot, kind, moving, fields, onChoose, onBooked} = props;
  const t = useWords();
  const times = useTimes();
  const queueName = useQueueName()(slot.queueId);
  const book = useAction('patient', bookingRoutes.book, {inline: true});
  const move = useAction('patient', bookingRoutes.change, {inline: true});
  const {busy, problem, formError} = moving ? move : book;
  const lost = isSlotLost(problem?.code);

  async function submit(): Promise<void> {
    const outcome = moving
      ? await move.run({params: {id: moving.id}, body: {slotId: slot.id, ifSequence: moving.sequence}})
      : await fields.submit(body => book.run({params: {id: slot.id}, body: {...body, kindId: kind?.id}}));
    if (!outcome?.ok) return;
    const given = moving ? undefined : fields.check();
    if (given) {
      rememberPerson(given.name, given.birthDate);
      rememberAddresses(given);
    }
    onBooked(outcome.answer);
  }

  const footer = (
    <>
      {formError && problem?.status !== 0 && <Notice tone="error" text={formError} />}
      <PhoneInstead refusal={problem?.code} />
      <OnlineButton
        label={t(moving ? 'booking.move' : 'booking.confirm')}
        busy={busy}
        busyLabel={t('common.saving')}
        onPress={submit}
      />
    </>
  );
  const lostTitle = t(problem?.code === 'slot_taken' ? 'booking.problems.slot_taken' : 'booking.lostOther');
  return (
    <PatientScreen
      // A new screen starts at the top, and its heading is read out.
      key={String(lost)}
      title={lost ? lostTitle : t(moving ? 'booking.confirmMove' : 'booking.confirmTitle')}
      onBack={() => onChoose()}
      footer={!lost && footer}
    >
      {lost ? (
        <Instead {...props} />
      ) : (
        <Card tinted>
          <SlotSummary slot={{...slot, kind, minutes: kind?.minutes ?? slot.minutes}} queueName={queueName} />
        </Card>
      )}
      {!lost && <KindAdvice kind={kind} />}
      {moving ? (
        !lost && <Text>{t('booking.givesUp', {when: times.dayAndTime(moving.start)})}</Text>
      ) : (
        <Questions {...props} onSubmit={() => !lost && void submit()} />
      )}
    </PatientScreen>
  );
}
