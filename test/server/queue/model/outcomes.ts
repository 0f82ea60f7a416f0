// What the server must answer to a step, worked out from the state just before it.
import {ownCheckIn, staffMayCheckIn, timesOf} from '#common/domain/booking/booking';
import type {Action, Kind} from './actions';
import {ACTIVE, waitingIn, type ModelPractice, type Person, type State} from './practice';

const MOVES = {waiting: ['called', 'no_show'], called: ['in_room', 'done', 'no_show'], in_room: ['done']};

/** The code of a refusal, or false where it must succeed. Several where the state does not tell which. */
type Refusal = string | string[] | false;

const holdsTicket = ({owners}: ModelPractice, {tickets}: State, who?: Person) =>
  who !== undefined && tickets.some(({id, state}) => ACTIVE.includes(state) && owners.get(id) === who);

function refusalOnTicket(practice: ModelPractice, before: State, kind: Kind, {target, body = {}}: Action): Refusal {
  const {tickets} = before;
  const ticket = tickets.find(({id}) => id === target.id);
  // Erased, or yesterday's.
  if (!ticket) return ['not_found', 'changed_meanwhile', 'invalid_move', ...(kind === 'leave' ? ['ok'] : [])];
  const {id, state, queueId, roomId} = ticket;
  const isAsMeant = ([name, shown]) => ticket[name] === shown || (kind !== 'move' && ticket[name] === body[name]);
  if (!Object.entries(body.shown ?? {}).every(isAsMeant)) return 'changed_meanwhile';
  const line = waitingIn(tickets, queueId);
  switch (kind) {
    case 'state':
    case 'inRoom':
    case 'done': {
      if (body.state === state) return false;
      if (!MOVES[state]?.includes(body.state)) return 'invalid_move';
      const isOccupied = roomId && tickets.some(other => other.roomId === roomId && other.state === 'in_room');
      return Boolean(isOccupied) && body.endsVisitOf === null && 'room_occupied';
    }
    case 'reorder':
      if (body.beforeId === null || line.some(other => other.id === body.beforeId)) return false;
      return tickets.some(other => other.id === body.beforeId) ? 'invalid_move' : 'not_found';
    case 'back':
      return !ACTIVE.includes(state) && holdsTicket(practice, before, practice.owners.get(id)) && 'active_ticket';
    case 'move':
      return body.queueId === queueId && 'invalid_move';
    case 'leave':
      return !['waiting', 'called', 'left'].includes(state) && 'invalid_move';
    case 'letOneAhead':
      return state === 'waiting' ? line.at(-1) === ticket && 'nobody_behind' : 'invalid_move';
    default:
      return false;
  }
}

/** `waitingSince` is the end of an earlier visit. */
function hasBegun({tickets}: State, booking) {
  if (booking?.state !== 'checked_in') return false;
  const ticket = tickets.find(({id}) => id === booking.ticketId);
  return ticket?.state !== 'waiting' || Boolean(ticket.waitingSince);
}

function refusalOnSlot({server, owners}: ModelPractice, before: State, kind: Kind, action: Action): Refusal {
  const slot = before.slots.find(({id}) => id === action.target.id);
  if (kind === 'cancelSlot' && action.body.state === 'free') return slot.state === 'booked' && 'slot_taken';
  if (kind === 'cancelSlot') return hasBegun(before, slot.booking) && 'booking_begun';
  if (slot.state !== 'free') return 'slot_taken';
  const held = before.slots.filter(
    ({booking, start}) => owners.get(booking?.id) === action.who && Date.parse(start) > server.clock.now(),
  );
  return kind === 'book' && held.length >= 3 && 'booking_limit';
}

function refusalOnBooking({server}: ModelPractice, before: State, kind: Kind, {target, body}: Action): Refusal {
  const booking = before.slots.find(slot => slot.booking?.id === target.id)?.booking;
  // Erased, or cancelled: then there is no check-in to take back either.
  if (!booking) return ['not_found', kind === 'undoCheckIn' ? 'ok' : 'booking_cancelled'];
  const isCheckedIn = booking.state === 'checked_in';
  if (kind === 'checkIn' || kind === 'ownCheckIn') {
    const [times, now] = [timesOf(booking), server.clock.now()];
    const phase = ownCheckIn(times, now);
    const may = kind === 'checkIn' ? staffMayCheckIn(times, now, 'Europe/Berlin') : phase === 'open';
    return !isCheckedIn && !may && `check_in_${phase}`;
  }
  if (kind === 'moveBooking') {
    if (isCheckedIn) return 'booking_begun';
    const {state} = before.slots.find(({id}) => id === body.slotId);
    return body.slotId !== booking.slotId && state !== 'free' && 'slot_taken';
  }
  if (kind !== 'undoCheckIn' && booking.slotId !== target.slotId) return 'not_found';
  return hasBegun(before, booking) && 'booking_begun';
}

function refusalOf(practice: ModelPractice, before: State, kind: Kind, action: Action): Refusal {
  const [, records, id] = action.path.split('/');
  if (records === 'undo') return ['ok', 'not_found', 'cannot_undo', 'room_occupied'];
  if (kind === 'join') return holdsTicket(practice, before, action.who) && 'active_ticket';
  if (kind === 'callNext') return waitingIn(before.tickets, id).length === 0 && 'queue_empty';
  if (kind === 'markRoom') {
    return before.tickets.some(({roomId, state}) => roomId === id && ACTIVE.includes(state)) && 'changed_meanwhile';
  }
  if (!action.target) return false;
  if (records === 'tickets') return refusalOnTicket(practice, before, kind, action);
  return ('slotId' in action.target ? refusalOnBooking : refusalOnSlot)(practice, before, kind, action);
}

/** `ok`, or the codes with which it may be refused. */
export const outcomesOf = (practice: ModelPractice, before: State, kind: Kind, action: Action): string[] =>
  [refusalOf(practice, before, kind, action) || 'ok'].flat();
