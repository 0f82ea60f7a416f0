import type {ReactElement} from 'react';
import type {FreeSlot} from '../../common/contract/slots';
import {useTimes} from '../../common/data/useTimes';
import {nearestTo} from '../../common/domain/booking';
import {useTheme} from '../../common/theme';
import {Chip} from '../Chip';
import {Row} from '../Row';
import {shortDay} from './shortDay';

interface Props {
  lost: FreeSlot;
  free: FreeSlot[];
  onChoose: (slot: FreeSlot) => void;
}

const OFFERED = 4;

/** What to take instead of a slot that somebody else got first. */
export function NearestSlots({lost, free, onChoose}: Props): ReactElement {
  const times = useTimes();
  const {colors} = useTheme();
  const others = free.filter(({id, queueId}) => id !== lost.id && queueId === lost.queueId);
  return (
    <Row wrap>
      {nearestTo(lost.start, others, OFFERED).map(slot => (
        <Chip
          key={slot.id}
          label={`${shortDay(times, slot.start)}, ${times.time(slot.start)}`}
          aria-label={times.dayAndTime(slot.start)}
          onPress={() => onChoose(slot)}
          style={{flexGrow: 1, borderColor: colors.brandLine}}
        />
      ))}
    </Row>
  );
}
