export const patientLink = {
  link: {
    title: 'Your personal link',
    about: {ticket: 'Your place in the queue: {{number}}', request: 'Your request to the practice'},
    open: {ticket: 'Show my wait', booking: 'Open my appointment', request: 'Open my request'},
    stays: 'It then stays on this device, until it is deleted or you remove it.',
    birthDate: 'What is the patient’s date of birth?',
    gone: 'This link no longer works',
    goneText:
      'What it led to is over or was cancelled, or the link was withdrawn or cut short. Look for a newer message, or ask the practice.',
    expected: 'The practice expects you on {{when}}.',
    limited: 'Opened by link. Name and details are not shown, because no date of birth is on file.',
    other: {
      title: 'This link is for {{slip}}, but this device follows {{held}}',
      text: 'A device follows one number. {{slip}} keeps its place, and the link still works on another device.',
      instead: 'Follow {{slip}} instead',
    },
    share: {
      title: 'Open on another device',
      text: 'Scan the code there, or paste the link into a browser or into the app’s field for the practice code.',
      private: 'Give it only to people you trust. It opens this one entry, and nothing else of yours.',
      code: 'QR code of the personal link',
      copy: 'Copy link',
      devices: 'Devices that have opened the link: {{number}}',
    },
    withdraw: {
      action: 'Withdraw link',
      question: 'Withdraw the link?',
      body: 'It stops working in earlier messages, calendar entries and slips. Other devices that opened it lose their access. You get a new link.',
      done: 'The old link no longer works. This is the new one.',
    },
    leave: 'Remove from this device',
    left: 'Removed from this device. Nothing was cancelled.',
    iphone: {
      title: 'Notifications on an iPhone',
      why: 'An iPhone shows them only for a page on its Home Screen.',
      copy: '1. Copy your link with the button below.',
      add: '2. In the browser, tap Share, then “Add to Home Screen”.',
      paste: '3. Open the new icon, and paste the link into the field for the practice code.',
      allow: '4. Allow notifications there.',
    },
    problems: {
      birth_date_needed: 'Enter the date of birth to continue.',
      birth_date_wrong: 'The practice has another date of birth. Tries left: {{triesLeft}}.',
      link_locked:
        'This link is locked after too many wrong dates. Nothing was cancelled. Ask the practice for a new link.',
    },
  },
  contact: {
    title: 'How to reach you',
    phone: 'What is your phone number?',
    phoneHint: 'So that the practice can ring you.',
    smsHint: 'The practice can ring you. A mobile number also gets news by SMS.',
    email: 'What is your email address?',
    emailHint: 'For news, and a link that also works on another device.',
    kept: 'Used for this one entry, and deleted with it. If you replace an address, the link that went there stops working.',
    stopped: 'You have stopped mail and SMS about this. A new number or address starts them again.',
    offerSms: 'Tell me by SMS instead',
    bySms: 'We will tell you by SMS',
    noSms:
      'Saved, but no SMS can go to this number. It has to be a mobile number of a country that the practice can write to.',
  },
};
