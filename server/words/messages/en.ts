import type {MessageWords} from './types';

export const en: MessageWords = {
  sentences: {
    leave_now: ({time}) => `Time to leave (${time}). Your turn is coming soon.`,
    hold: () => 'Please check with us before you set off.',
    leave_later: ({time}) => `No need to leave yet. ${time ? `Leave at about ${time}.` : 'We will tell you when.'}`,
    delayed: ({time}) => `Your turn comes later than expected${time ? `, at about ${time}` : ''}.`,
    called: ({time, room}) => `It is your turn (${time}). Please come to ${room || 'reception'}.`,
    call_withdrawn: () => 'It is not your turn yet after all. You keep your place.',
    missed: () => 'You missed your call. Please speak to reception.',
    place_lost: () => 'You are no longer in the queue. Please take a look.',
    place_back: () => 'You are in the queue again.',
    notice: () => 'There is a notice for you.',
    reminder: ({when}) => `Reminder: appointment on ${when}.`,
    moved: ({when}) => `Your appointment was moved to ${when}.`,
    same_time: ({when}) => `Appointment changed, same time: ${when}.`,
    cancelled: ({when}) => `Your appointment on ${when} is cancelled.`,
    earlier_slot: ({when}) => `An earlier appointment is free: ${when}.`,
    message: () => 'There is a message about your appointment.',
    request_answered: () => 'There is news about your request.',
    request_expired: () => 'Your request expired unanswered. Please send it again or ring the practice.',
    practice_deleted: ({when}) =>
      `The practice no longer uses this service. Please ring it about ${when ? `your appointment on ${when}` : 'your visit or request'}.`,
  },
  confirmed: {
    ticket: 'You are in the queue.',
    booking: ({when}) => `Your appointment: ${when}.`,
    request: 'Your request is saved.',
  },
  infoAndStop: 'Info/stop:',
  details: 'See the details:',
  seeOrChange: 'See the details, change or cancel:',
  keepPrivate: 'This link is personal. Please do not pass it on.',
  stop: 'Not meant for you, or no more messages wanted? You can stop them under the same link.',
};
