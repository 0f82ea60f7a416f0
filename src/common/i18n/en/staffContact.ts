export const staffContact = {
  contact: {
    title: 'Contact',
    ring: 'Ring {{phone}}',
    edit: 'Phone and email',
    phone: 'Phone',
    smsHint: 'A mobile number gets the link and news by SMS.',
    email: 'Email',
    language: 'Language of messages',
    replacing:
      'Replacing or removing an address that gets our mail or SMS withdraws the old link, also on printed slips.',
    link: 'Personal link',
    linkText: 'The patient can scan this code from your screen. It opens this one entry.',
    locked:
      'The link is locked after too many wrong dates of birth. Check the date, then withdraw the link to make a new one.',
    withdrawBody:
      'It stops working everywhere, and the devices that opened it lose their access. The new link goes to the number or address on file, so correct a wrong one first.',
    slip: 'Print appointment slip',
    write: {
      action: 'Write to patient',
      label: 'What should the patient read?',
      hint: 'Push, mail and SMS say only that there is a message. The text is behind the personal link.',
      open: 'This can be read with the link alone, without a date of birth. Leave out names and medical details.',
      send: 'Send',
      earlier: 'Written {{when}}, not yet put away by the patient',
    },
    required: 'Require phone number and date of birth',
    requiredHint: 'For online bookings. You can then ring everyone who has booked.',
  },
};
