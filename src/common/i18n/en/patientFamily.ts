export const patientFamily = {
  family: {
    forWhom: 'For whom?',
    someoneElse: 'Someone else',
    forget: 'Forget {{name}} on this device',
    tickets: 'Everyone on this device',
    called: 'It is {{name}}’s turn',
    checkInAll: 'Check in together',
    together: 'For {{names}}. This phone then follows each of them.',
    checkInOnly: 'Check in only {{name}}',
    lastFree: 'This device can hold {{limit}} appointments here at a time. This will be the last.',
    phoneForMore: 'For more, please phone the practice.',
  },
};
