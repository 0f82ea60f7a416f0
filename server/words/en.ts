import type {PatientWords, StaffWords} from './types';

export const en: PatientWords & StaffWords = {
  page: {
    cannotShow: 'This browser cannot show the waiting room',
    pleaseRing: 'Please phone the practice:',
    pleaseComeIn: 'Please ask at reception.',
    whatItNeeds: 'The page needs JavaScript, and at least Safari 15, Chrome 79 or Firefox 115.',
    tryAgain: 'Try again',
    notFound: 'Page not found',
    checkAddress: 'The address may be old or incomplete. The code on the practice’s door or website leads you there.',
    findPractice: 'Find practice',
    unavailable: 'Not available right now',
    tryLater: 'Please try again in a few minutes.',
  },
  push: {
    title: 'Your practice',
    yourTurn: 'It is your turn',
    room: name => `Please come to ${name}`,
    reception: 'Please come to reception',
    callWithdrawn: 'It is not your turn yet after all. You keep your place.',
    missed: 'You missed your call. Please speak to reception.',
    appointmentAt: time => `Your appointment at ${time}`,
    leave_now: 'Time to leave. Your turn is coming soon.',
    hold: 'Please check with us before you set off.',
    leave_later: time =>
      `No need to leave yet. ${time ? `Leave at about ${time}.` : 'We will tell you when to leave.'}`,
    delayed: time => `Your turn comes later than expected.${time ? ` It is now at about ${time}.` : ''}`,
    assumedJourney: minutes => `We assume a journey of ${minutes} min.`,
    insurance_card: () => 'Please bring your insurance card.',
    insurance_card_and_referral: () => 'Please bring your insurance card and referral.',
    chat: 'You have a new message.',
    form: 'Please fill in a form.',
    prescription: 'There is news about your request.',
    booking: 'There is news about your appointment. Please take a look.',
    notice: 'There is a notice for you. Please take a look.',
  },
  paper: {
    headline: 'Wait wherever you like.',
    lead: 'Your phone tells you when it is your turn.',
    steps: ['Scan the code with your camera', 'Give your name and take a place', 'Come in when it is time'],
    code: 'Practice code',
    noAccount: 'Free. No app, no account.',
    inShort: 'Scan, and wait wherever you like.',
    byAppointment: {
      headline: 'Book your appointment.',
      lead: 'On your phone, at any hour.',
      steps: ['Scan the code with your camera', 'Choose a time that suits you', 'Come in when it is time'],
      inShort: 'Scan, and book an appointment.',
    },
    noPhone: 'No smartphone? Please come to reception.',
    emergency: 'Not for emergencies. Emergency number:',
    yourNumber: 'Your number',
    scanAppointment: 'Scan the code to see, move or cancel your appointment.',
    scanSlip: 'Scan the code to follow your wait on a phone. It works only once.',
  },
  appointment: 'Appointment',
  codeMail: {
    subject: 'Your sign-in code for Waiting Room',
    lead: 'Your sign-in code is:',
    rest: 'It works once, for ten minutes. If you did not ask for it, you need do nothing.',
  },
  restoreMail: {
    subject: 'Data restored from a backup',
    text: (when, hasBookings) =>
      [
        `Your practice’s data was restored from a backup of ${when}. Please check:`,
        'Team and TVs: whoever was removed since then is back, and whoever was added is missing.',
        hasBookings
          ? 'Appointments: bookings, moves and cancellations since then are missing.'
          : 'Appointments: all bookings are missing. Their times stay taken; take the names from your own records.',
        'Queues, chats, requests and forms are empty. Ask those who are waiting to join again.',
        'Settings that you changed since then.',
      ].join('\n- '),
  },
  invitationMail: (practice, link, days) => ({
    subject: `Invitation: ${practice}`,
    text: `You have been added to the team of “${practice}”. Sign in with this email address within ${days} days:\n\n${link}`,
  }),
  // prettier-ignore
  statisticsHeadings: ['Date', 'Weekday', 'Queue', 'Hour', 'Seen', 'No-shows', 'Left before the call',
    'Average wait (min)', 'Total wait (min)', 'Of which at home (min)', 'Forecasts', 'Of which held'],
};
