import type {ReactElement} from 'react';
import type {FreeSlot} from '#common/contract/slots';
import {useTimes} from '#common/data/useTimes';
import {nearestTo} from '#common/domain/booking/booking';
import {TimeChips} from './TimeChips';

interface Props {
  lost: FreeSlot;
  free: FreeSlot[];
  onChoose: (slot: FreeSlot) => void;
}

const OFFERED = 4;

/** What to take instead of a slot that somebody else got first. */
export function NearestSlots({lost, free, onChoose}: Props): ReactElement[] {
  const times = useTimes();
  const others = free.filter(({id, queueId}) => id !== lost.id && queueId === lost.queueId);
  const nearest = nearestTo(lost.start, others, OFFERED);
  return [...new Set(nearest.map(({start}) => times.day(start)))].map(day => (
    <TimeChips
      key={day}
      caption={day}
      slots={nearest.filter(({start}) => times.day(start) === day)}
      onChoose={onChoose}
    />
  ));
}
