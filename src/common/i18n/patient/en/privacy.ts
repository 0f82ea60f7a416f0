export const privacy = {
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
