export const expiry = {
  hoursLeft: '{{count}} h left',
  minutesLeft: '{{count}} min left',
  unanswered: {
    message_one: '{{count}} message expired unread',
    message_other: '{{count}} messages expired unread',
    prescription_one: '{{count}} request expired unanswered',
    prescription_other: '{{count}} requests expired unanswered',
    form_one: '{{count}} form expired unread',
    form_other: '{{count}} forms expired unread',
  },
  since: 'Since {{day}}. The app asks each patient to send again.',
  noted: 'Noted',
};
