import type {ReactElement} from 'react';
import type {FreeSlot} from '../../common/contract/slots';
import {useTimes} from '../../common/data/useTimes';
import {nearestTo} from '../../common/domain/booking';
import {Chip} from '../Chip';
import {Row} from '../Row';

interface Props {
  lost: FreeSlot;
  free: FreeSlot[];
  onChoose: (slot: FreeSlot) => void;
}

const OFFERED = 4;

/** What to take instead of a slot that somebody else got first. */
export function NearestSlots({lost, free, onChoose}: Props): ReactElement {
  const times = useTimes();
  const others = free.filter(({id, queueId}) => id !== lost.id && queueId === lost.queueId);
  return (
    <Row wrap>
      {nearestTo(lost.start, others, OFFERED).map(slot => (
        <Chip
          key={slot.id}
          label={`${times.moment(slot.start).format('ddd D MMM')}, ${times.time(slot.start)}`}
          aria-label={times.dayAndTime(slot.start)}
          onPress={() => onChoose(slot)}
          style={{flexGrow: 1}}
        />
      ))}
    </Row>
  );
}
