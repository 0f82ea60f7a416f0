import {useState, type ReactElement} from 'react';
import {agendaRoutes} from '#common/contract/agenda';
import type {FreeSlot} from '#common/contract/slots';
import {useTimes} from '#common/data/useTimes';
import {useView} from '#common/data/useView';
import {nearestTo} from '#common/domain/booking/booking';
import type {Day} from '#common/domain/time';
import {useStaffWords} from '#common/i18n';
import {TimeChips} from '#components/booking/TimeChips';
import {Loaded} from '#components/screen/Loaded';
import {Button} from '#components/ui/Button';
import {Row} from '#components/ui/Row';
import {Stack} from '#components/ui/Stack';
import {Text} from '#components/ui/Text';
import type {Calendar} from '../useCalendar';

interface Props {
  calendar: Calendar;
  from: Day;
  /** Without a doctor, those of all who offer the kind. */
  needs: {queueId?: string; kindId?: string; minutes?: number};
  /** The time that was wanted and is not free. */
  near?: string;
  onChoose: (slot: FreeSlot) => void;
}

const FEW = 4;

/** The first day on which the visit fits: a few times for each doctor, and those first that leave no gap. */
export function FreeTimes({calendar, from, needs, near, onChoose}: Props): ReactElement {
  const t = useStaffWords();
  const times = useTimes();
  const [later, setLater] = useState<Day>();
  const [all, setAll] = useState(false);
  const view = useView(
    'staff',
    agendaRoutes.freeDays,
    {query: {...needs, from: later ?? from, days: 1}},
    {memoryOnly: true},
  );

  function offered(slots: FreeSlot[]): FreeSlot[] {
    if (all) return slots;
    if (near && !later) return nearestTo(near, slots, FEW);
    const gapFree = slots.filter(slot => slot.gapFree !== false);
    return (gapFree.length > 0 ? gapFree : slots).slice(0, FEW);
  }

  return (
    <Loaded view={view}>
      {({days: [first], nextDay}) =>
        first ? (
          <Stack gap="s" role="group" aria-label={t('appointments.freeTimes')}>
            <Text variant="label">{t('appointments.freeOn', {day: times.day(first.day)})}</Text>
            {calendar.queues.map(({id, name}) => {
              const slots = offered(first.slots.filter(({queueId}) => queueId === id));
              const caption = needs.queueId ? undefined : name;
              return slots.length > 0 && <TimeChips key={id} queueName={name} {...{caption, slots, onChoose}} />;
            })}
            <Row wrap>
              {!all && <Button small variant="quiet" label={t('appointments.allTimes')} onPress={() => setAll(true)} />}
              {nextDay && (
                <Button small variant="quiet" label={t('appointments.laterDay')} onPress={() => setLater(nextDay)} />
              )}
            </Row>
          </Stack>
        ) : (
          <Text color="quiet">{t('appointments.nothingFree')}</Text>
        )
      }
    </Loaded>
  );
}
