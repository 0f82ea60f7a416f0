export const setup = {
  intro: 'Your queue is already open. Five minutes from here to a poster on the door.',
  progress: '{{done}} of {{all}} steps done',
  done: 'Done',
  steps: {
    rooms: {title: 'Add your rooms', hint: 'Patients then read “Please come to Room 2”.'},
    hours: {title: 'Set opening hours', hint: 'The queue then opens and closes by itself.'},
    details: {title: 'Add address and phone', hint: 'Patients see them on your page.'},
    poster: {title: 'Print the poster', hint: 'A4, in your colour, with the QR code. Put it on the door.'},
  },
  poster: {
    title: 'Poster for the door',
    hint: 'Try it now: scan this code with your own phone, and join the queue.',
    qr: 'QR code of your practice’s page',
    language: 'Language of the poster',
    print: 'Print poster',
    save: 'Save as PDF',
  },
  link: {
    title: 'Link for your website',
    hint: 'Patients can then join from home. It also suits a text message or your email signature.',
    copy: 'Copy link',
    copyHtml: 'Copy as HTML',
    text: 'Join our queue online',
    notCopied: 'This browser does not allow copying. Select the link and copy it.',
  },
  toBoard: 'Go to the queue board',
  hint: {text: 'Patients find you through the poster on your door.', open: 'Finish setting up'},
};
