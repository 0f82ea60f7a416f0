export const device = {
  notDownloaded: {title: 'This page needs a connection', hint: 'It opens by itself as soon as you are back online.'},
  crashed: {
    title: 'Something went wrong',
    body: 'This page could not be shown. Your place in the queue and everything you have already sent are safe.',
    tryAgain: 'Try again',
    startOver: 'Back to the start',
  },
};
