export const privacy = {
  title: 'Privacy and imprint',
  inShort:
    'You need no account. What you send goes to {{practice}} and is deleted after 24 hours; an appointment, 24 hours after it ends. There is no advertising and no tracking.',
  stored: {
    title: 'Your data at this practice',
    hint: 'Not listed here, but also held: finished tickets, your name, date of birth, phone number, travel time, form answers and the practice’s notes. The practice can show you all that it holds.',
    none: 'You have no place in the queue, appointment, request, form or message here.',
    ticket: 'Place in the queue',
    booking: 'Appointment',
    prescription: 'Prescription request',
    form: 'Form',
  },
  what: {
    title: 'What is collected',
    text: 'What you enter: your name and, where you give them, travel time, messages, medication, date of birth, phone number, reason for the visit and form answers. The times of your visit, the practice’s notes and an address for notifications are added. A random number stands for your device, and your language is noted. Your network address is used to deliver the service and to stop misuse. Your location is never read.',
  },
  why: {
    title: 'What it is used for',
    text: '{{practice}} is responsible for this data and uses it to organise your visit and treatment ({{law}}). You do not have to use this service: you can phone or come to reception instead.',
  },
  kept: {
    title: 'How long it is kept',
    text: 'Tickets, messages, prescription requests and forms are deleted after 24 hours, and appointments 24 hours after they end. Only anonymous counts and durations remain. The operator’s encrypted backups can hold an appointment for longer. What the practice copies into your medical record is kept under the rules for that record.',
  },
  readers: {
    title: 'Who can read it',
    text: 'The practice’s staff. The waiting room’s screen shows numbers, never names. Your name and what you write are encrypted on the way and when stored. The server decrypts them to show them to you and the practice, so its operator, who works on the practice’s behalf, could technically read them.',
  },
  others: {
    title: 'Other services',
    text: 'If you allow notifications, they pass through Google, Apple or your browser’s maker. Where the operator has set it up, your place in the queue and your room reach the phone app through Google Firebase, and technical crash reports go to Sentry or Bugsnag. None of these gets your name or anything you write. They may work outside Europe.',
  },
  device: {
    title: 'On this device',
    text: 'The random number, your practices, your name, your settings, drafts and a copy of your recent screens are stored here so that the service works. On a shared device, delete your data when your visit is over.',
  },
  rights: {
    title: 'Your rights',
    text: 'You can ask the practice to show, correct, hand over, restrict or delete your data, and you can object to its use. You can also complain to {{authority}}.',
  },
  law: {EU: 'Articles 6(1)(b) and 9(2)(h) GDPR', CH: 'Swiss Federal Act on Data Protection'},
  authority: {
    DE: 'the data protection authority of your federal state',
    AT: 'the Austrian Data Protection Authority',
    CH: 'the Federal Data Protection and Information Commissioner',
  },
  imprint: {
    title: 'Imprint and contact',
    practice: 'Responsible for your data',
    operator: 'Operator of this service',
    noOperator: 'The practice can tell you who operates this service.',
  },
  delete: {
    button: 'Delete my data',
    question: 'Delete all your data?',
    warning:
      'You lose your place in the queue, your appointments are cancelled, and your messages, requests and forms are deleted: at every practice, and on this device. This cannot be undone.',
    confirm: 'Delete everything',
    done: 'Your data is deleted.',
    onlyOnServer:
      'Deleted at the practices, but this device’s storage could not be cleared. Please clear it in the device’s settings.',
  },
};
